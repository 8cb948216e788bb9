const { readFileSync } = require('node:fs');

const { appIn, expect, test } = require('../support/browserApp');
const { locationRecord, productRecord } = require('../support/records');

const TONER = { products: [productRecord({ name: 'Toner', shelfLifeDate: '2027-02-14' })] };

async function exported({ page, tap }) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap('Export data')]);
  expect(download.suggestedFilename()).toBe('cosmetics-2027-01-05.json');
  return JSON.parse(readFileSync(await download.path(), 'utf8'));
}

test('Settings says who delivers reminders, and still lists the plan', async ({ app, page }) => {
  await app.openWith(TONER);
  await app.openTab('Settings');
  await expect(page.getByText(/delivered by the phone app/)).toHaveCount(1);
  await page.getByLabel('Reminder time').fill('07:30');
  await app.tap('Upcoming reminders');
  await expect(page.getByTestId('reminder').nth(1)).toHaveText(
    /^Friday 15 January 2027, 07:30.*30 days left: Toner$/,
  );
  expect(await page.evaluate(() => Notification.permission)).not.toBe('granted');
});

test('emoji, right-to-left text and markup stay text, on screen and in the export', async ({
  app,
  page,
}) => {
  const text = (index) => `${index}💄 كريم <img src=x> "\\$&`;
  const labels = ['Name', 'Brand', 'Shade', 'Texture', 'New location', 'Notes'];
  await app.openWith();
  await app.addProduct({
    ...Object.fromEntries(labels.map((label, index) => [label, text(index)])),
    'Shelf-life date': '2027-02-14',
  });
  await expect(app.heading(text(0))).toBeVisible();
  await page.reload();
  for (const index of labels.keys())
    await expect(page.getByText(text(index)).filter({ visible: true })).toHaveCount(1);
  await app.tap('Back');
  await app.openTab('Settings');
  expect(await exported(app)).toMatchObject({
    products: [{ name: text(0), brand: text(1), shade: text(2), texture: text(3), notes: text(5) }],
    locations: [{ name: text(4) }],
  });
  await app.tap('Upcoming reminders');
  await expect(page.getByTestId('reminder').nth(1)).toContainText(text(0));
  await expect(page.locator('img[src=x]')).toHaveCount(0);
});

test('full storage refuses the save and keeps the text', async ({ app, page }) => {
  await app.openWith(TONER);
  await app.fillForm({ Name: 'Balm', 'Period after opening': '6' });
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.filler ?? '') + 'x'.repeat(size));
      } catch {
        // Too much: half of it is tried next.
      }
    }
  });
  await app.tap('Save');
  await expect(page.getByText(/Storage may be full/)).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('filler'));
  await app.tap('Save');
  await expect(app.heading('Balm')).toBeVisible();
});

test('a cut-off record is reported, and exported as it is', async ({ app }) => {
  await app.openWith({ ...TONER, raw: { 'product:cut': '{"v":1,"id' } });
  await expect(app.text('1 record could not be read')).toBeVisible();
  expect((await exported(app)).unreadable).toEqual([{ key: 'product:cut', value: '{"v":1,"id' }]);
});

test('two tabs see each other’s changes, and a stale form undoes none', async ({
  app,
  context,
}) => {
  await app.openWith(TONER);
  await app.openProduct('Toner');
  await app.tap('Edit');
  await app.field('Name').fill('Rose Toner');

  const other = appIn(await context.newPage(), app.url);
  await other.page.goto(app.url);
  await other.openProduct('Toner');
  await other.tap('Open');
  await expect.poll(() => app.stored('product')).toMatchObject([{ state: 'inUse' }]);

  await app.tap('Save');
  await expect(other.heading('Rose Toner')).toBeVisible();
  await expect(app.text('In use')).toBeVisible();

  await app.tap('Edit');
  await app.field('Name').fill('Too late');
  await other.tap('Delete');
  await other.tap('Delete');
  await expect.poll(() => app.stored('product')).toMatchObject([{ deletedAt: expect.any(String) }]);
  await app.tap('Save');
  await expect(app.text('Not saved: it has been deleted.')).toBeVisible();
});

test('double clicks write once', async ({ app }) => {
  await app.openWith();
  await app.fillForm({ Name: 'Balm', 'Period after opening': '6' });
  await app.button('Save').dblclick({ delay: 60 });
  await app.button('Open').dblclick({ delay: 60 });
  expect(await app.stored('product')).toMatchObject([{ history: [{ toState: 'inUse' }] }]);
});

test('a double click on Continue ends on Home', async ({ app, page }) => {
  await page.goto(app.url);
  const { x, y, width, height } = await app.button('Continue').boundingBox();
  const spot = [x + width / 2, y + height - 2];
  await page.mouse.click(...spot);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('Delete all data removes what is the app’s, and nothing else', async ({ app, page }) => {
  await app.openWith({ ...TONER, raw: { 'another-app': 'kept' } });
  await app.openTab('Settings');
  await app.tap('Delete all data');
  await app.tap('Delete everything');
  await expect(app.button('Continue')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['another-app']);
  await app.tap('Continue');
  await expect(app.heading('No products yet')).toBeVisible();
});

test('the filter of a location goes when another tab deletes it', async ({ app, context }) => {
  await app.openWith({ ...TONER, locations: [locationRecord('bag', 'Handbag')] });
  await app.openTab('Inventory');
  await app.tap('Filters');
  await app.radio('Handbag').click();
  await expect(app.rows()).toHaveCount(0);

  const other = appIn(await context.newPage(), app.url);
  await other.page.goto(`${app.url}/?/locations`);
  await other.tap('Delete Handbag');
  await other.tap('Delete');
  await expect(app.rows()).toHaveCount(1);
});

test('a new location is brought into view', async ({ app, page }) => {
  await app.openWith({
    locations: Array.from({ length: 20 }, (_, index) =>
      locationRecord(`${index}`, `Box ${index}`, index),
    ),
  });
  await page.goto(`${app.url}/?/locations`);
  await app.field('New location').fill('Attic');
  await app.tap('Add location');
  await expect(app.text('Attic')).toBeInViewport();
});

test('a time typed key by key is stored as typed', async ({ app, page }) => {
  await app.openWith();
  await app.openTab('Settings');
  await page.getByLabel('Reminder time').focus();
  await page.keyboard.type('0745P', { delay: 50 });
  await expect(app.text('19:45')).toBeVisible();
});
