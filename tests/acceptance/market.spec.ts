import sharp from 'sharp';
import { idsAt, itemsAt, postListing } from '../support/samples';
import { expect, test } from './support/phone';

async function fillListing(phone) {
  await phone.type({ Title: 'Fish & fins #1', Price: '1,200' });
  await phone.tap('Surfboards');
  await phone.type({ Length: '6.2' });
  await phone.find('City', 'ת"א', 'Tel Aviv-Yafo');
}

const image = async (url) => sharp(await (await fetch(url)).arrayBuffer());

test('2. Listing creation: with two photos and a price it appears under its category with the first photo', async ({
  open,
  world,
}) => {
  const dana = await world.person();
  const phone = await open('/market', { as: dana });
  await phone.see('Nothing for sale yet');
  await phone.tap('Post a listing');
  await phone.addPhotos('red.jpg', 'blue.jpg');
  await phone.tap('Move photo 2 earlier');
  await fillListing(phone);
  await phone.tap('Publish');
  await phone.see('1 of 2');

  await phone.tapEach('Back', 'Wetsuits');
  await phone.see('No gear matches');
  await phone.tap('Surfboards');
  const tile = phone.page.getByRole('link');
  await expect(tile).toContainText(/₪1,200.*Fish & fins #1.*6'2".*Tel Aviv/);
  expect(
    (await (await image(await tile.locator('img').getAttribute('src'))).stats()).dominant.b,
  ).toBeGreaterThan(200);
  const [{ photos, whatsapp }] = await itemsAt(dana, '/me/listings');
  expect([(await (await image(photos[1])).metadata()).width, whatsapp]).toEqual([
    1600,
    dana.whatsapp,
  ]);
});

test('3. Listing photo requirement: saving with no photo is blocked with a message', async ({
  open,
  world,
}) => {
  const phone = await open('/listings/new', { as: await world.person() });
  await fillListing(phone);
  await phone.tap('Publish');
  await expect(phone.text('A photo is required')).toBeInViewport();
  expect(await idsAt(world.guest, '/listings')).toEqual([]);
  await phone.tap('Back');
  await phone.pick('Leave');
  await expect(phone.control('Market')).toBeVisible();
});

test('the second of three uploads fails and is named, nothing is saved, and a retry sends only that one', async ({
  open,
  world,
}) => {
  const phone = await open('/listings/new', { as: await world.person() });
  let uploads = 0;
  await phone.page.route('**/media', (route) =>
    [2, 4].includes(++uploads) ? route.abort() : route.continue(),
  );
  await phone.addPhotos('deck.jpg', 'bottom.jpg', 'fins.jpg');
  await fillListing(phone);
  await expect.poll(() => world.files.size).toBe(4);
  await phone.tap('Publish');
  await expect(phone.page.getByRole('alert')).toContainText(/bottom\.jpg.*was not uploaded/);
  expect(await idsAt(world.guest, '/listings')).toEqual([]);

  await phone.tapEach(/bottom\.jpg.*Try again/, 'Publish');
  await phone.see('1 of 3');
  expect(uploads).toBe(5);
});

test('4. WhatsApp contact: it opens with the seller’s number and the title filled in', async ({
  open,
  world,
}) => {
  const { id } = await postListing(await world.person(), {
    title: 'Fish & fins #1',
    whatsapp: '050-234-5678',
  });
  const phone = await open(`/listings/${id}`, { as: await world.person() });
  const link = new URL(await phone.opens('Message on WhatsApp'));
  expect(link.origin + link.pathname).toBe('https://wa.me/972502345678');
  expect(link.searchParams.get('text')).toBe(
    'Hi, I saw your listing: Fish & fins #1. Is it still available?',
  );

  await phone.page.evaluate(() => void (window.open = () => null));
  await phone.tap('Message on WhatsApp');
  await phone.see('050-234-5678');
  await expect(phone.control('Copy the number')).toBeVisible();
});

test('5. Mark sold: it leaves search and shows Sold in My listings', async ({ open, world }) => {
  const dana = await world.person();
  const { id } = await postListing(dana);
  const phone = await open('/market', { as: dana });
  await phone.tapEach(/Shortboard/, 'Edit');
  await phone.type({ Price: '0' });
  await phone.tap('Save');
  await phone.see(/^Free$/);
  await phone.tap('Mark sold');
  await phone.see(/^Sold$/);
  await phone.tap('Back');
  await phone.see('Nothing for sale yet');
  await phone.tapEach('Profile', 'My listings');
  await expect(phone.page.getByRole('link')).toContainText(/Sold.*Shortboard/);

  const buyer = await open(`/listings/${id}`);
  await buyer.see(/^Sold$/);
  await buyer.seeNo('WhatsApp');
});

test('in Hebrew the gallery opens on the first photo, and one swipe gives the second', async ({
  open,
  world,
}) => {
  const dana = await world.person();
  const { id, photos } = await postListing(dana, {
    photos: [await dana.upload(), await dana.upload(), await dana.upload()],
  });
  const phone = await open(`/listings/${id}`, { locale: 'he-IL' });
  const gallery = phone.page.getByRole('slider').last();
  const shows = (index) =>
    expect(gallery.locator(`img[src="${photos[index]}"]`)).toBeInViewport({ ratio: 0.99 });
  await phone.see('1 מתוך 3');
  await shows(0);
  await phone.drag(gallery, 150);
  await phone.see('2 מתוך 3');
  await shows(1);

  await gallery.click();
  await expect(phone.page.getByRole('slider')).toHaveCount(2);
  await shows(1);
  await phone.drag(gallery, 150);
  await shows(2);
});

test('the search, the filters and the place in the list survive a visit to a listing', async ({
  open,
  world,
}) => {
  const dana = await world.person();
  const photos = [await dana.upload()];
  await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      postListing(dana, {
        photos,
        title: `Board ${index}`,
        priceIls: 100 + index,
        lengthIn: 60 + index,
      }),
    ),
  );
  const phone = await open('/market');
  await phone.type({ 'Search gear or city': 'board' });
  await phone.tap('Sort and filter');
  await phone.pick('Lowest price');
  await phone.type({ 'Price from': '102', 'Length up to': "8'1" });
  await phone.pick('Show results');
  await expect(phone.page.locator('[aria-modal="true"]')).toHaveCount(0);
  await expect(phone.text(/^Board 2$/)).toBeInViewport();

  await phone.page.mouse.move(200, 500);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.text('Board 37')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await phone.seeNo('Board 38');
  await phone.tapEach(/Board 37/, 'Back');
  await expect(phone.text('Board 37')).toBeInViewport();
  await expect(phone.field('Search gear or city')).toHaveValue('board');
});

test('Share gives a link to a page that shows a hostile title as text', async ({ open, world }) => {
  const { id } = await postListing(await world.person(), { title: '"><script>' });
  const phone = await open(`/listings/${id}`);
  await phone.page.evaluate(() => void (window.prompt = (_, message) => (window.opened = message)));
  await phone.page.goto((await phone.opens('Share')).split('\n')[1]);
  await expect(phone.page.getByRole('heading')).toHaveText('"><script>');
  await expect(phone.control('Open in Yalla Yam')).toHaveAttribute(
    'href',
    `yallayam://listings/${id}`,
  );
});

test('an editor opened straight after a save starts from that save', async ({ open, world }) => {
  const seller = await world.person();
  const { id } = await postListing(seller);
  const phone = await open(`/listings/${id}`, { as: seller });
  await phone.tap('Edit');
  await phone.type({ Price: '900' });
  const held = [];
  await phone.page.route(`${world.url}/listings/${id}`, (route) =>
    route.request().method() === 'GET' ? held.push(route) : route.continue(),
  );
  await phone.tapEach('Save', 'Edit');
  await phone.see('Edit listing');
  await held.at(-1).continue();
  await expect(phone.field('Price')).toHaveValue('900');
});

test('the market has what was posted while another tab was open', async ({ open, world }) => {
  const phone = await open('/market', { before: (page) => page.clock.install() });
  await phone.see('Nothing for sale yet');
  await phone.tap('Rides');
  await postListing(await world.person());
  await phone.page.clock.fastForward(60_000);
  await phone.tap('Market');
  await phone.see('Shortboard');
});

test('a tap outside the filter sheet closes it and drops what was not applied', async ({
  open,
}) => {
  const phone = await open('/market');
  await phone.tap('Sort and filter');
  await phone.pick('New');
  await phone.page.mouse.click(200, 6);
  await phone.seeNo('Price from');
  await phone.tap('Sort and filter');
  await expect(phone.control('New')).not.toBeChecked();
});
