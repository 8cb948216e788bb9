const { expect, test } = require('../support/browserApp');
const { productRecord } = require('../support/records');
const { SENTENCE, SUNSCREENS } = require('../support/sunscreens');

test('each of twelve products is in view at launch, and is Used today in one tap', async ({
  app,
  page,
}) => {
  const products = Array.from({ length: 12 }, () =>
    productRecord({ openedDate: '2026-12-01', paoMonths: 12, inRotation: true }),
  );
  await app.openWith({ products });
  const tile = page.getByRole('checkbox').last();
  await expect(tile).toBeInViewport({ ratio: 1 });
  await tile.click();
  await expect(tile).toBeChecked();
  expect((await app.stored('product')).filter(({ uses }) => uses)).toMatchObject([
    { uses: { '2027-01': [0, 0, 0, 0, 1] } },
  ]);
});

test('one search gives the supply of a type', async ({ app }) => {
  await app.openWith({ products: SUNSCREENS });
  await app.openTab('Inventory');
  await app.field('Search').fill('sunscreen');
  await expect(app.button(SENTENCE)).toBeInViewport();
});

test('a browser with no share sheet copies the list, and says so', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.openWith({
    products: [productRecord({ name: 'Toner', state: 'usedUp', rebuy: true })],
  });
  await app.openTab('Add');
  await app.tap('Share list');
  await expect(page.getByRole('alert')).toContainText('copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('To buy\n• Toner');
});
