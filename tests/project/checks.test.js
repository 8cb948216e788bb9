const { readFileSync } = require('node:fs');

const { generateChecks, TARGET } = require('../../scripts/generate-checks');

test('the checks are those of the shapes: if not, run `npm run generate`', () => {
  expect(readFileSync(TARGET, 'utf8')).toBe(generateChecks());
});
