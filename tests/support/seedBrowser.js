/** Stores entries for the app at `url`, from a page of its origin that does not start it. */
async function seedBrowser(page, url, entries) {
  await page.goto(`${url}/metadata.json`);
  await page.evaluate((all) => all.forEach((entry) => localStorage.setItem(...entry)), entries);
}

module.exports = { seedBrowser };
