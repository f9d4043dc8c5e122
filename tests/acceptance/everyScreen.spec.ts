/** Every screen with sample data on it: accessible, inside the phone's width, and translated. */
import AxeBuilder from '@axe-core/playwright';
import { hilton } from '../support/samples';
import { startSampleWorld } from '../support/sampleWorld';
import { expect, test as base } from './support/phone';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async world({}, provide) {
    const world = await startSampleWorld();
    await provide(world);
    await world.stop();
  },
});

const LOOKS = [
  { language: 'he', appearance: 'dark', width: 320 },
  { language: 'en', appearance: 'light', width: 430 },
];

/** Text that reaches past the screen's edge, other than in a strip that scrolls sideways. */
const spilledText = () =>
  [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      for (let box = text; box; box = box.parentElement) {
        if (getComputedStyle(box).overflowX === 'auto') return false;
      }
      return left < -1 || right > window.innerWidth + 1;
    })
    .map((text) => text.textContent);

async function faultsOn(page) {
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('heading').first()).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).analyze();
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(
        ({ id, nodes }) =>
          `${id}: ${nodes[0].html.replace(/ (class|style)=".*?"/g, '')} ${nodes[0].failureSummary}`,
      ),
    ...(await page.evaluate(spilledText)),
    ...((await page.innerText('body')).match(/\b[a-z]+\.[a-z]+[A-Z]\w*|{{.*?}}|undefined|NaN/g) ??
      []),
  ];
}

for (const { width, ...preferences } of LOOKS) {
  test(`no screen has a fault in ${Object.values(preferences)} at ${width} points`, async ({
    world,
    open,
  }) => {
    test.setTimeout(600_000);
    const { page } = await open('/', {
      as: world.member,
      at: hilton,
      preferences,
      colorScheme: preferences.appearance,
      viewport: { width, height: 800 },
    });
    const { listing, ride, card } = world.things;
    const webPages = [
      'terms',
      'delete-account',
      `share/beaches/${hilton.id}`,
      `share/listings/${listing.id}`,
      `share/rides/${ride.id}`,
      `share/businesses/${card.id}`,
    ];
    const addresses = [
      ...['/market', '/rides', '/businesses', '/profile', '/no/such/screen'],
      ...Object.values(world.paths),
      ...webPages.map((path) => `${world.url}/${path}?lang=${preferences.language}`),
    ];
    for (const address of addresses) {
      await page.goto(address);
      expect.soft(await faultsOn(page), address).toEqual([]);
    }
  });
}
