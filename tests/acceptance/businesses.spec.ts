import { israelDate, plusDays } from '../../core/time';
import { hilton, itemsAt, postPromotion, publishCard } from '../support/samples';
import { expect, test } from './support/phone';

test('10. Business card and promotion: the card is visible, and a promotion that ended yesterday is not', async ({
  open,
  world,
}) => {
  const today = israelDate(world.clock.now());
  const owner = await open('/profile', { as: await world.person() });
  await owner.tap('Change to a business account');
  await owner.see('Put your business on the map');
  await owner.tap('Change to a business account');
  await owner.type({ 'Business name': 'First Wave', Address: 'הרצל 5' });
  await owner.tap('Save draft');
  await owner.see('To publish, add: Type of business, Phone.');
  await owner.see('Add its town, neighbourhood or beach');

  await owner.tapEach('Edit the card', 'Surf school', 'Yellow');
  await owner.type({ Phone: '*2700', Address: 'חוף הילטון' });
  await owner.see('Found: Hilton Beach');
  await owner.page.getByTestId('map').click({ position: { x: 200, y: 40 } });
  await owner.tapEach('Save draft', 'Publish the card');
  await owner.see(/^Published$/);
  expect((await itemsAt(world.guest, '/businesses'))[0].lat).toBeGreaterThan(hilton.lat + 0.005);

  await owner.tap('New promotion');
  await owner.type({ Title: 'Old deal' });
  await owner.setWhen('Last day', plusDays(today, -1));
  await owner.tap('Save');
  await owner.see('This is before the first day');
  await owner.setWhen('First day', plusDays(today, -7));
  await owner.tapEach('Save', 'New promotion');
  await owner.type({ Title: 'New deal' });
  await owner.tap('Save');
  await owner.see('Ended on');

  const guest = await open('/businesses');
  await guest.page.getByRole('link', { name: /First Wave/ }).click();
  await expect(guest.page.getByRole('article')).toContainText('New deal');
  await guest.seeNo('Old deal');
  expect(await guest.opens('Call')).toBe('tel:*2700');
});

test('a pin selects its row, chips narrow the list, and WhatsApp goes through sign-in', async ({
  open,
  world,
}) => {
  const owner = await world.person({ accountType: 'business' });
  await publishCard(owner, { whatsapp: owner.whatsapp });
  await postPromotion(world, owner);
  await publishCard(await world.person({ accountType: 'business' }), {
    name: 'A Board Shop',
    type: 'shop',
    address: 'Haifa',
  });

  const phone = await open('/businesses', { at: hilton });
  await phone.page.getByRole('button', { name: 'A Board Shop' }).click();
  await expect(phone.page.locator('[aria-current="true"]')).toContainText(
    /A Board Shop.*Haifa · 8\d.km/,
  );
  await phone.tap('Surf school');
  await phone.seeNo('A Board Shop');
  await phone.tapEach(/^Promotion · .*Half price/, 'WhatsApp');
  await expect(phone.field('Email or phone number')).toBeVisible();

  await phone.page.goto(`/beaches/${hilton.id}`);
  await phone.see('Promotions nearby');
});
