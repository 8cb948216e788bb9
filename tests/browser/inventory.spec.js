const { generateCollection } = require('../../bench/collections');
const { expect, test } = require('../support/browserApp');
const { productRecord } = require('../support/records');

const SHELF = {
  products: [
    productRecord({ name: 'Serum', shelfLifeDate: '2027-01-20' }),
    productRecord({ name: 'Blush', openedDate: '2027-01-01', paoMonths: 12 }),
  ],
};

async function openInventory(app, stored) {
  await app.openWith(stored);
  await app.openTab('Inventory');
  await expect(app.field('Search')).toBeVisible();
}

async function swipe({ page, rows }, name) {
  const row = rows().filter({ hasText: name });
  await row.hover();
  const { x, y, width } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 30, { steps: 12 });
  await page.mouse.up();
}

const actions = (page) => page.getByRole('button', { name: /^(Open|Idle|Used up|Discard)$/ });

test('a swipe offers the legal moves, closes after one, and can be undone', async ({
  app,
  page,
}) => {
  await openInventory(app, SHELF);
  await swipe(app, 'Serum');
  await expect(actions(page)).toHaveText(['Open', 'Used up', 'Discard']);
  await app.tap('Open');
  await expect(actions(page)).toHaveCount(0);

  await swipe(app, 'Blush');
  await expect(actions(page)).toHaveText(['Used up', 'Discard']);
  await app.tap('Discard');
  await expect(app.rows().filter({ hasText: 'Blush' })).toContainText('Discarded');
  await app.tap('Undo');
  await app.openProduct('Blush');
  await expect(app.text('In use')).toBeVisible();
});

test('a swiped row does not hand its actions to the product that takes its place', async ({
  app,
  page,
}) => {
  await openInventory(app, SHELF);
  await swipe(app, 'Serum');
  await expect(actions(page)).toHaveCount(3);
  await app.field('Search').fill('blush');
  await expect(actions(page)).toHaveCount(0);
  await app.openProduct('Blush');
  await expect(app.heading('Blush')).toBeVisible();
});

test('2,000 products draw a few screenfuls, also behind another screen, and the list keeps its place', async ({
  app,
  page,
}) => {
  await openInventory(app, { raw: Object.fromEntries(generateCollection(2000, 1)) });
  const middleRow = () =>
    page.evaluate(() => document.elementFromPoint(200, 500).closest('button')?.textContent);
  const top = await middleRow();
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 20_000);
  await expect.poll(async () => [undefined, top].includes(await middleRow())).toBe(false);
  const place = await middleRow();

  await page.mouse.click(200, 500);
  await app.tap('Used up');
  await app.tap('Undo');
  await app.tap('Back');
  await expect.poll(middleRow).toBe(place);
  expect(await page.getByTestId('product-row').count()).toBeLessThan(80);

  await app.field('Search').pressSequentially('rose', { delay: 100 });
  await expect(app.field('Search')).toHaveValue('rose');
  await app.field('Search').fill('');
  await expect.poll(middleRow).toBe(top);
});
