/** Each test gets its own server and database, and as many phones as it opens. */
import { test as base, expect } from '@playwright/test';
import { newPhone } from '../../../dev/chromiumPhone';
import { plainJpeg, startWorld } from '../../support/world';

export { expect };

const TAPPABLE = ['button', 'link', 'radio', 'checkbox', 'tab', 'switch'];

/** What a person does with the app, in the words on its screens. */
function drive(page) {
  const text = (words) => page.getByText(words).filter({ visible: true });
  const control = (name, within = page) =>
    TAPPABLE.map((role) => within.getByRole(role, { name, exact: true })).reduce((all, one) =>
      all.or(one),
    );
  const sheet = page.locator('[aria-modal="true"]');
  const field = (label) =>
    page
      .getByLabel(label, { exact: true })
      .and(page.locator('input, textarea'))
      .filter({ visible: true });
  const phone = {
    page,
    text,
    control,
    field,
    tap: (name) => control(name).first().click(),
    /** Taps in the open sheet. */
    pick: (name) => control(name, sheet).first().click(),
    see: (words, options?) => expect(text(words).first()).toBeVisible(options),
    seeNo: (words) => expect(text(words)).toHaveCount(0),
    async type(values) {
      for (const [label, value] of Object.entries(values)) {
        await field(label).click();
        await field(label).fill(value);
      }
    },
    async tapEach(...names) {
      for (const name of names) await phone.tap(name);
    },
    /** Opens a field that is picked from a searchable sheet. */
    async find(label, query, result) {
      await phone.tap(new RegExp(`^${label}:`));
      await sheet.getByRole('searchbox').fill(query);
      await phone.pick(result);
    },
    async setWhen(label, value) {
      await phone.tap(new RegExp(`^${label}:`));
      await field(label).fill(value);
      await phone.pick('Done');
    },
    async addPhotos(...names) {
      const files = names.map(async (name, index) => ({
        name,
        mimeType: 'image/jpeg',
        buffer: await plainJpeg(['red', 'blue', 'green'][index], 2400, 1800),
      }));
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), phone.tap('Library')]);
      await chooser.setFiles(await Promise.all(files));
    },
    /** The address that a tap opens outside the app. */
    async opens(name) {
      await page.evaluate(() => {
        window.opened = undefined;
        window.open = (url) => (window.opened = url);
      });
      await phone.tap(name);
      return (await page.waitForFunction(() => window.opened)).jsonValue();
    },
    async drag(locator, dx) {
      await locator.hover();
      const { x, y, width, height } = await locator.boundingBox();
      await page.mouse.down();
      await page.mouse.move(x + width / 2 + dx, y + height / 2, { steps: 10 });
      await page.mouse.up();
    },
    /** The app's own files still load, as they do from a phone's storage. */
    async goOffline() {
      await page.route(`${process.env.APP_URL}/**`, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      await page.context().setOffline(true);
    },
    waitUntilSaved: (words) =>
      page.waitForFunction((part) => localStorage.getItem('answers.v1')?.includes(part), words),
    async signIn({ email }, password = 'correct horse') {
      await phone.type({ 'Email or phone number': email, Password: password });
      await phone.tap('Sign in');
    },
  };
  return phone;
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async world({}, provide) {
    const world = await startWorld();
    await world.refresh();
    await provide(world);
    await world.stop();
  },
  /** Opens the app at a path on a new phone. The test fails if any of its phones logs an error. */
  async open({ browser, world }, provide) {
    const pages = [];
    const errors = [];
    await provide(async (path, options = {}) => {
      const page = await newPhone(browser, process.env.APP_URL, world.url, options);
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error.stack));
      // The browser itself logs each refused or failed request.
      page.on(
        'console',
        (message) =>
          message.type() === 'error' &&
          !/^Failed to load|^WebSocket conn/.test(message.text()) &&
          errors.push(message.text()),
      );
      await options.before?.(page);
      await page.goto(path);
      return drive(page);
    });
    for (const page of pages) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().close();
    }
    expect(errors).toEqual([]);
  },
});

export async function withPassword(world, traits?) {
  const person = await world.person(traits);
  await person.put('/me/password', { password: 'correct horse' });
  return person;
}
