import sharp from 'sharp';
import { expect, it } from 'vitest';
import {
  CLEAN_WAVES,
  hilton,
  inHours,
  ok,
  postListing,
  postRide,
  publishCard,
} from '../support/samples';
import { openWorld } from './open';

const preview = (page, name) =>
  page.match(new RegExp(`property="og:${name}" content="([^"]*)"`))[1];

it('serves terms, privacy, support and account deletion in both languages', async () => {
  const { guest } = await openWorld();
  for (const page of ['terms', 'privacy', 'support', 'delete-account']) {
    expect(await ok(guest.get(`/${page}?lang=he`))).toMatch(
      /<html lang="he" dir="rtl">[^]*<h1>[א-ת ]+<\/h1>/,
    );
    expect(await ok(guest.get(`/${page}`))).toMatch(
      /<html lang="en" dir="ltr">[^]*<h1>[a-z ]+<\/h1>/i,
    );
  }
  expect(await ok(guest.get('/support'))).toContain('mailto:support@yalla-yam.example');
});

it('shares what people wrote as text, whatever it holds', async () => {
  const world = await openWorld();
  const author = await world.person({ accountType: 'business' });
  const text = '"><script>alert(1)</script>';
  const paths = [
    `/share/listings/${(await postListing(author, { title: text, description: text })).id}`,
    `/share/rides/${(await postRide(world, author, { note: text })).id}`,
    `/share/businesses/${(await publishCard(author, { name: text, hours: text, address: `${text}, Haifa`, whatsapp: author.whatsapp })).id}`,
  ];
  for (const path of paths) {
    const page = await ok(world.guest.get(path));
    expect(page).toContain('&quot;&gt;&lt;script&gt;');
    expect(page).toContain(`href="yallayam:/${path.replace('/share', '')}"`);
    expect(page).not.toMatch(/<script|50.?230.?0001/);
  }
});

it('previews a listing with its price and photo, and says when it is sold', async () => {
  const world = await openWorld();
  const seller = await world.person();
  const { id } = await postListing(seller);
  await ok(seller.post(`/listings/${id}/sold`));
  const page = await ok(world.guest.get(`/share/listings/${id}`));
  expect([preview(page, 'title'), preview(page, 'description')]).toEqual([
    'Shortboard',
    'Sold · ₪1,200 · Used · Haifa',
  ]);
  expect((await fetch(preview(page, 'image'))).headers.get('Content-Type')).toBe('image/jpeg');
});

it('previews a beach with its forecast, its source and a picture', async () => {
  const world = await openWorld();
  await world.refresh({
    beachId: hilton.id,
    hours: [0, 1].map((ahead) => ({ ...CLEAN_WAVES, time: inHours(world, ahead) })),
  });
  const page = await ok(world.guest.get(`/share/beaches/${hilton.id}`));
  expect(preview(page, 'description')).toBe('1.3 m · Chest high, 9\u00a0s, no wind');
  expect(page).toContain('Sample data');
  expect(
    await sharp(await (await fetch(preview(page, 'image'))).arrayBuffer()).metadata(),
  ).toMatchObject({ width: 1200, height: 630 });
});
