// Takes the README's pictures from the web build in dist/, on a made-up shelf.
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { entriesOf, productRecord } = require('../tests/support/records');
const { seedBrowser } = require('../tests/support/seedBrowser');
const { launchOptions } = require('./chromium');
const { serveBuild } = require('./serve');

const PURCHASES = [
  ['14.90', '2026-10-08'],
  ['12.99', '2026-09-20'],
  ['17.00', '2026-11-02'],
  ['21.50', '2026-07-04'],
  ['62.00', '2026-12-12'],
  ['23.00', '2026-06-01'],
];

const SHELF = [
  {
    name: 'Vitamin C Serum',
    brand: 'The Ordinary',
    openedDate: '2026-10-10',
    paoMonths: 3,
    shelfLifeDate: '2028-03-31',
  },
  {
    name: 'Lash Paradise',
    brand: 'L’Oréal',
    shade: '01 Black',
    type: 'mascara',
    swatch: 'black',
    category: 'makeup',
    openedDate: '2026-10-24',
    paoMonths: 3,
  },
  { name: 'Beauty Sponge', category: 'tool', openedDate: '2026-11-02', paoMonths: 3 },
  { name: 'Anthelios SPF 50', brand: 'La Roche-Posay', shelfLifeDate: '2026-12-31' },
  { name: 'Gypsy Water', brand: 'Byredo', category: 'fragrance', shelfLifeDate: '2027-03-20' },
  {
    name: 'Retro Matte',
    brand: 'M·A·C',
    shade: 'Ruby Woo',
    type: 'lipstick',
    swatch: 'ruby',
    category: 'makeup',
    openedDate: '2026-06-01',
    paoMonths: 18,
  },
].map((fields, index) => {
  const [price, purchaseDate] = PURCHASES[index];
  const createdAt = '2026-06-01T09:00:00.000Z';
  return productRecord({ ...fields, price, currency: 'GBP', purchaseDate, createdAt });
});

async function main() {
  const server = await serveBuild();
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    deviceScaleFactor: 1.5,
  });
  await page.clock.install({ time: new Date('2027-01-05T10:00:00') });
  await seedBrowser(page, server.url, entriesOf({ products: SHELF }));

  async function shoot(name, address, prepare) {
    await page.goto(server.url + address);
    await prepare?.();
    await page.waitForTimeout(1500);
    await page.screenshot({ path: path.join(__dirname, '../docs/images', `${name}.png`) });
  }

  await shoot('home', '/');
  await shoot('product', `/?/product/${SHELF[0].id}`);
  await page.emulateMedia({ colorScheme: 'dark' });
  await shoot('inventory', '/?/inventory');
  await page.emulateMedia({ colorScheme: 'light' });
  await shoot('insights', '/?/insights', async () => {
    await page.getByRole('radio', { name: 'Year' }).click();
    await page.getByRole('button', { name: 'Previous year' }).click();
  });
  await shoot('form', '/?/form', async () => {
    await page.getByLabel('Name').fill('Night Cream');
    await page.getByLabel('Shelf-life date').fill('EXP 03/28');
    await page.getByRole('radio', { name: '12 months' }).click();
    await page.getByRole('button', { name: 'Today' }).click();
  });
  await browser.close();
  server.close();
}

main();
