// Barcode pictures go through Chromium's camera, the real expo-camera and the real decoder.
const { launchOptions } = require('../../scripts/chromium');
const { expectAccessible } = require('../support/accessible');
const { writeBarcodeVideo } = require('../support/barcodeVideo');
const { expect, LOOKUP_HOST, test: appTest } = require('../support/browserApp');
const { locationRecord } = require('../support/records');

const test = appTest.extend({
  picture: [['ean13', '3600523307586'], { option: true }],

  async context(
    { playwright, picture, viewport, timezoneId, locale, serviceWorkers },
    provide,
    info,
  ) {
    const video = info.outputPath('barcode.y4m');
    writeBarcodeVideo(video, ...picture);
    const browser = await playwright.chromium.launch(
      launchOptions([
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${video}`,
      ]),
    );
    const context = await browser.newContext({
      viewport,
      timezoneId,
      locale,
      serviceWorkers,
      permissions: ['camera'],
    });
    await context.addInitScript(() => {
      // axe works in a blank page, which has no camera.
      if (!navigator.mediaDevices) return;
      const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
      window.tracks = [];
      navigator.mediaDevices.getUserMedia = async (constraints) => {
        const stream = await getUserMedia(constraints);
        // The first call only asks for permission. The second is the viewfinder's.
        if (window.tracks.length > 0) await window.warmUp?.();
        window.tracks.push(...stream.getTracks());
        return stream;
      };
    });
    await provide(context);
    await browser.close();
  },
});

const cameraStates = (page) =>
  page.evaluate(() => [...new Set(window.tracks.map((track) => track.readyState))]);

for (const [symbology, printed, stored] of [
  ['ean13', '3600523307586', '3600523307586'],
  ['upca', '036000291452', '0036000291452'],
  ['upce', '04252614', '0042100005264'],
  ['ean8', '96385074', '96385074'],
]) {
  test.describe(symbology, () => {
    test.use({ picture: [[symbology, printed], { scope: 'test' }] });

    test('fills one form, stops the camera, and sends only the barcode', async ({ app, page }) => {
      const requests = [];
      await page.route(`https://${LOOKUP_HOST}/**`, (route) => {
        requests.push(
          route
            .request()
            .url()
            .replace(/\?fields=[\w,%]+$/, ''),
        );
        return route.fulfill({
          json: { status: 1, product: { brands: 'Garnier', product_name: 'Micellar Water' } },
        });
      });
      await app.openWith();
      await app.tap('Scan');
      await expect(app.field('Barcode')).toHaveValue(stored);
      await expect(app.field('Name')).toHaveValue('Micellar Water');
      await expect.poll(() => cameraStates(page)).toEqual(['ended']);
      expect(requests).toEqual([`https://${LOOKUP_HOST}/api/v0/product/${stored}.json`]);
      await page.goBack();
      await expect(app.heading('Use first')).toBeVisible();
    });
  });
}

test('Save and add another returns to the camera, and keeps the location', async ({
  app,
  page,
}) => {
  await app.openWith({ locations: [locationRecord('bag', 'Handbag')] });
  await app.tap('Scan');
  await app.field('Name').fill('Micellar Water');
  await app.radio('6 months').click();
  await app.radio('Handbag').click();
  await app.tap('Save and add another');
  // The same code is still before the camera.
  await expect(app.text('You already own this')).toBeVisible();
  await expect(app.radio('Handbag')).toBeChecked();
  await page.goBack();
  await expect(app.rows()).toHaveCount(1);
});

test('8. with no network, an unknown barcode is kept and can be saved', async ({ app }) => {
  await app.openWith();
  await app.tap('Scan');
  await expect(app.text('Not found, enter details')).toBeVisible();
  await expect(app.field('Barcode')).toHaveValue('3600523307586');
  await app.field('Name').fill('Water');
  await app.radio('Skincare').click();
  await app.radio('6 months').click();
  await app.tap('Save');

  await app.tap('Back');
  await app.tap('Scan');
  await expect(app.text('You already own this')).toBeVisible();
});

test('the viewfinder is accessible', async ({ app, page }) => {
  await app.openWith();
  await page.evaluate(() => (window.warmUp = () => new Promise(() => {})));
  await app.tap('Scan');
  await expect(page.locator('video')).toBeVisible();
  await expectAccessible(page, 'Viewfinder');
});

test('leaving while the camera is still starting stops it too', async ({ app, page }) => {
  await app.openWith();
  await page.evaluate(() => {
    window.warmUp = () => new Promise((resolve) => (window.finishWarmUp = resolve));
  });
  await app.tap('Scan');
  await page.waitForFunction(() => window.finishWarmUp);
  await app.tap('Enter manually');
  await expect(app.field('Name')).toBeVisible();
  await page.evaluate(() => window.finishWarmUp());
  await page.waitForFunction(() => window.tracks.length > 1);
  await expect.poll(() => cameraStates(page)).toEqual(['ended']);
});

test.describe('against a white pack', () => {
  test.use({ picture: [['code39', '1'], { scope: 'test' }] });

  test('the frame stands out', async ({ app, page }) => {
    await app.openWith();
    await app.tap('Scan');
    await expect(page.getByTestId('frame')).toHaveCSS('box-shadow', /0px 0px 0px 1000px/);
  });
});
