import { execFileSync } from 'node:child_process';

/** ESLint's complaints about the imports of a file that holds this one line. */
function complaints(file, source) {
  const args = [
    'node_modules/eslint/bin/eslint.js',
    '--stdin',
    '--stdin-filename',
    file,
    '-f',
    'json',
  ];
  try {
    execFileSync(process.execPath, args, { input: `import '${source}';\n` });
    return [];
  } catch ({ stdout }) {
    return JSON.parse(stdout)[0].messages.map(({ ruleId }) => ruleId);
  }
}

test.each([
  ['src/services/device/any.js', '@/services/state/store'],
  ['src/services/device/any.js', '../state/store'],
  ['src/services/data/any.js', '@/services/products/editing'],
  ['src/utils/records/any.js', '@/utils/inventory/sortOrders'],
  ['src/components/screens/any.js', '@/services/data/write'],
  ['src/components/ui/any.js', '@/components/product/ProductRow'],
  ['src/utils/product/any.js', 'react'],
])('%s may not import %s', (file, source) =>
  expect(complaints(file, source)).toContain('no-restricted-imports'),
);

test('a service may import a rule', () =>
  expect(complaints('src/services/device/any.js', '@/utils/result')).toEqual([]));
