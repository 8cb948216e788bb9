// Takes the README's pictures from the web build in dist/, on a made-up shelf.
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { entriesOf } = require('../tests/support/records');
const { seedBrowser } = require('../tests/support/seedBrowser');
const { launchOptions } = require('./chromium');
const { serveBuild } = require('./serve');
const { SHOWCASE } = require('./showcase');

async function main() {
  const server = await serveBuild();
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    deviceScaleFactor: 1.5,
  });
  await page.clock.install({ time: new Date('2027-01-05T10:00:00') });
  await seedBrowser(page, server.url, entriesOf(SHOWCASE));

  async function shoot(name, address, prepare) {
    await page.goto(server.url + address);
    await prepare?.();
    await page.waitForTimeout(1500);
    await page.screenshot({ path: path.join(__dirname, '../docs/images', `${name}.png`) });
  }

  await shoot('home', '/');
  await shoot('product', `/?/product/${SHOWCASE.products[0].id}`);
  await shoot('inventory', '/?/inventory', async () => {
    for (const sort of ['Expiry', 'Name', 'Purchase date'])
      await page.getByRole('button', { name: `Sort: ${sort}` }).click();
  });
  await shoot('insights', '/?/insights', async () => {
    await page.getByRole('radio', { name: 'Year' }).click();
    await page.getByRole('button', { name: 'Previous year' }).click();
  });
  await shoot('form', '/?/form', async () => {
    await page.getByLabel('Name').fill('Eye Cream');
    await page.getByLabel('Shelf-life date').fill('EXP 03/28');
    await page.getByRole('radio', { name: '12 months' }).click();
    await page.getByRole('button', { name: 'Today' }).click();
  });
  await browser.close();
  server.close();
}

main();
