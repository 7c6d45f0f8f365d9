import { test as baseTest, expect } from '@playwright/test';
import { createI18n } from '../../src/infrastructure/i18n/createI18n';
import { findOverflowingText } from './overflow';

/** Drives the browser preview. `t` translates into the language of the current device. */
export function createApp(page, t, deviceName) {
  /** Matches a string `name` at the start of the accessible name, and prefers the topmost layer. */
  function getControl(role, name) {
    const pattern =
      typeof name === 'string'
        ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}`)
        : name;
    return page.getByRole(role, { name: pattern }).last();
  }

  return {
    getControl,

    /** Opens `route`, or the first screen. Sample data is added only while storage is empty. */
    async openRoute(route?, { params = {}, hasSampleData = true, query = {} } = {}) {
      const search = new URLSearchParams({
        ...(route && { route, params: JSON.stringify(params) }),
        ...(hasSampleData && { sample: '' }),
        ...query,
      });
      await page.goto(`/?${search}`);
      await page.getByRole('button').first().waitFor({ timeout: 120_000 });
    },

    pressControl: (name, role = 'button') => getControl(role, name).click(),

    /** Presses the button `name` and answers the file chooser with `bytes`. */
    async chooseFile(name, bytes, fileName = 'photo.png') {
      const fileChooser = page.waitForEvent('filechooser');
      await getControl('button', name).click();
      await (
        await fileChooser
      ).setFiles({
        name: fileName,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(bytes),
      });
    },

    /** Taps the photo sampler at fractions `x` and `y` of its size. */
    async tapPhoto(x, y) {
      const sampler = getControl('img', t('photos.sampler.label'));
      await sampler.hover();
      const { width, height } = await sampler.boundingBox();
      await sampler.click({ position: { x: x * width, y: y * height } });
    },

    /** Saves a screenshot and checks that no text leaves the window. */
    async captureScreen(name) {
      // FlashList and SVG measure themselves over a few frames.
      await page.waitForTimeout(400);
      await page.screenshot({ path: `build/screenshots/${deviceName}/${name}.png` });
      expect.soft(await page.evaluate(findOverflowingText), `overflow in ${name}`).toEqual([]);
    },
  };
}

export const test = baseTest.extend({
  t: ({ locale }, provideFixture) => provideFixture(createI18n(locale.split('-')[0]).t),

  app: async ({ page, t }, provideFixture, testInfo) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    await provideFixture(createApp(page, t, testInfo.project.name));
    expect(errors).toEqual([]);
  },
});

export { expect };
