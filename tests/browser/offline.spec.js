const fs = require('node:fs');
const path = require('node:path');

const { serveBuild } = require('../../scripts/serve');
const { writeWorker } = require('../../scripts/web/worker');
const { appIn, expect, test: base } = require('../support/browserApp');
const { productRecord } = require('../support/records');

const DIST = path.join(__dirname, '../../dist');
const SERUM = { products: [productRecord({ name: 'Serum', shelfLifeDate: '2027-01-20' })] };

/** The same app as a later release: every script has another name, and the old ones are gone. */
async function writeNextVersion(folder) {
  fs.cpSync(DIST, folder, { recursive: true, filter: (file) => !/(phones|sw\.js)$/.test(file) });
  const rename = (text) => text.replace(/-[\da-f]{32}\.js/g, '-next$&');
  const scripts = path.join(folder, '_expo/static/js/web');
  const names = fs.readdirSync(scripts).map((name) => path.join(scripts, name));
  for (const file of [...names, path.join(folder, 'index.html')]) {
    const text = fs.readFileSync(file, 'utf8');
    fs.rmSync(file);
    fs.writeFileSync(rename(file), rename(text));
  }
  await writeWorker(folder);
}

const test = base.extend({
  serviceWorkers: 'allow',
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  async server({}, provide, info) {
    let server = await serveBuild();
    await provide({
      url: server.url,
      stop: () => server.close(),
      async release() {
        await writeNextVersion(info.outputPath('next'));
        server.close();
        server = await serveBuild(info.outputPath('next'), { port: new URL(server.url).port });
      },
    });
    server.close();
  },
});

const untilStored = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** The user comes back to the tab, which then finds the new version and stores it. */
async function untilNextIsStored(page) {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect
    .poll(() => page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting))
    .toBe(true);
}

async function openBeforeRelease(app, server) {
  await app.openWith(SERUM);
  await untilStored(app.page);
  await server.release();
  await untilNextIsStored(app.page);
}

const nextScripts = (page) => page.locator('script[src*="/index-next-"]');

/**
 * An old worker that is woken as it hands over stays until the browser stops it as idle, which does
 * not happen while Playwright is attached to it. This stops it instead.
 */
async function despiteIdleWorker(page, takeover) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('ServiceWorker.enable');
  const timer = setTimeout(() => devtools.send('ServiceWorker.stopAllWorkers'), 5000);
  await takeover().finally(() => clearTimeout(timer));
}

const expectNextVersion = (page) =>
  despiteIdleWorker(page, () => expect(nextScripts(page)).toHaveCount(1));

test('with the server stopped, it opens at any address and does all its work', async ({
  app,
  page,
  server,
  context,
}) => {
  await app.openWith(SERUM);
  await untilStored(page);
  server.stop();
  await page.close();

  const offline = appIn(await context.newPage(), server.url);
  await offline.page.goto(server.url);
  await offline.openTab('Add');
  await offline.addProduct({ Name: 'Toner', 'Shelf-life date': '2027-02-01' });
  await expect(offline.heading('Toner')).toBeVisible();

  await offline.page.goto(`${server.url}/?/settings`);
  await offline.tap('Language');
  await offline.radio('日本語').click();
  await offline.page.goto(server.url);
  await expect(offline.rows()).toHaveText([/Serum.*日/, /Toner.*日/]);
});

test('every file of the build is stored', async ({ app, page }) => {
  await app.openWith();
  await untilStored(page);
  const stored = await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map(({ url }) =>
      decodeURIComponent(new URL(url).pathname.slice(1)),
    );
  });
  const built = fs
    .readdirSync(DIST, { recursive: true })
    .filter((file) => fs.statSync(path.join(DIST, file)).isFile())
    .map((file) => file.replaceAll(path.sep, '/'))
    .filter((file) => !/^(phones|sw\.js|metadata\.json)|\.map$/.test(file));
  expect(built).toContainEqual(expect.stringMatching(/\.wasm$/));
  expect(stored.sort()).toEqual(built.sort());
});

test('a new version leaves an open tab as it is, and takes over at the next start', async ({
  app,
  page,
  server,
}) => {
  await app.openWith(SERUM);
  await untilStored(page);
  await app.openTab('Add');
  await app.fillForm({ Name: 'Half a thought', 'Shelf-life date': '2027-02-01' });
  await server.release();
  await untilNextIsStored(page);
  await app.tap('Save');
  await app.tap('Back');
  // A catalog is a script that this tab has not loaded, and that the server no longer has.
  await app.openTab('Settings');
  await app.tap('Language');
  await app.radio('Deutsch').click();
  await expect(app.heading('Einstellungen')).toBeVisible();
  await expect(nextScripts(page)).toHaveCount(0);

  server.stop();
  await page.goto(server.url);
  await expectNextVersion(page);
  await expect(app.rows()).toHaveText([/Serum/, /Half a thought/]);
});

test('a version that is slow to take over waits for the open form', async ({
  app,
  page,
  server,
}) => {
  await openBeforeRelease(app, server);
  await page.addInitScript(() => {
    const { postMessage } = ServiceWorker.prototype;
    ServiceWorker.prototype.postMessage = function held(message) {
      window.takeOver = () =>
        new Promise((resolve) => {
          navigator.serviceWorker.addEventListener('controllerchange', resolve);
          postMessage.call(this, message);
        });
    };
  });
  await page.reload();
  await app.fillForm({ Name: 'Half a thought', 'Shelf-life date': '2027-02-01' });
  await despiteIdleWorker(page, () => page.evaluate(() => window.takeOver()));
  await app.field('Brand').fill('Still here');
  await app.tap('Save');
  await expect(nextScripts(page)).toHaveCount(1);
  await expect(app.heading('Half a thought')).toBeVisible();
  await expect(app.text('Still here')).toBeVisible();
});

test('a second tab stays with the version that the first is using', async ({
  app,
  page,
  server,
  context,
}) => {
  await openBeforeRelease(app, server);

  const second = appIn(await context.newPage(), server.url);
  await second.page.goto(server.url);
  await second.openTab('Settings');
  await second.tap('Language');
  await second.radio('Deutsch').click();
  await expect(app.rows()).toHaveText([/Serum.*Tage/]);
  await expect(nextScripts(second.page)).toHaveCount(0);

  await page.close();
  await expect
    .poll(() => second.page.evaluate(async () => (await navigator.locks.query()).held))
    .toHaveLength(1);
  await second.page.reload();
  await expectNextVersion(second.page);
});

test('Chromium finds the manifest fit to install', async ({
  playwright,
  launchOptions,
  server,
}, info) => {
  // A private window cannot install anything.
  const context = await playwright.chromium.launchPersistentContext(
    info.outputPath('profile'),
    launchOptions,
  );
  const page = await context.newPage();
  await page.goto(server.url);
  const devtools = await context.newCDPSession(page);
  const { errors, manifest } = await devtools.send('Page.getAppManifest');
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  await context.close();
  expect([errors, installabilityErrors]).toEqual([[], []]);
  expect(manifest).toMatchObject({ name: 'Cosmetics Expiry Tracker', display: 'kStandalone' });
});

test('the browser is asked to keep its storage once there is a product', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.asked = 0;
    navigator.storage.persist = async () => (window.asked += 1) < 0;
  });
  await app.openWith();
  await app.fillForm({ Name: 'Toner', 'Shelf-life date': '2027-02-01' });
  expect(await page.evaluate(() => window.asked)).toBe(0);
  await app.tap('Save');
  await app.tap('Open');
  await expect(app.text('In use').first()).toBeVisible();
  expect(await page.evaluate(() => window.asked)).toBe(1);
});
