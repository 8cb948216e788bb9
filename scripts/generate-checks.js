// Compiles src/utils/records/shapes.js into plain functions. Hermes has no JIT, so a library that
// interprets a schema would take most of a launch.
const fs = require('node:fs');
const path = require('node:path');

const { TypeCompiler } = require('@sinclair/typebox/compiler');
const { buildSync } = require('esbuild');

const FOLDER = path.join(__dirname, '../src/utils/records');
const TARGET = path.join(FOLDER, 'checks.generated.js');

function loadShapes() {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(FOLDER, 'shapes.js')],
    bundle: true,
    write: false,
    format: 'cjs',
  });
  const loaded = { exports: {} };
  new Function('module', outputFiles[0].text)(loaded);
  return loaded.exports;
}

/** The statements that fill in an object's defaults. */
const fillsOf = ({ properties = {} }, at) =>
  Object.entries(properties).flatMap(([field, shape]) => {
    if ('default' in shape) return `${at}.${field} ??= ${JSON.stringify(shape.default)};`;
    const inner = fillsOf(shape, `${at}.${field}`);
    return inner.length > 0 ? `if (${at}.${field}) { ${inner.join(' ')} }` : [];
  });

const entryOf = ([name, shape]) => `${name}: {
fields: ${JSON.stringify(Object.keys(shape.properties ?? {}))},
fill(value) {
${fillsOf(shape, 'value').join('\n')}
return value;
},
check: (() => {
${TypeCompiler.Code(shape, [], { language: 'javascript' })}
})(),
},`;

const generateChecks = () => `// Made from shapes.js by \`npm run generate\`. Do not edit.
// @ts-nocheck
import { FORMATS } from './formats';

const format = (name, text) => FORMATS[name](text);

/** @type {Record<string, { fields: string[], fill: (data: any) => any, check: (data: unknown) => boolean }>} */
export const CHECKS = {
${Object.entries(loadShapes()).map(entryOf).join('\n')}
};
`;

if (require.main === module) fs.writeFileSync(TARGET, generateChecks());

module.exports = { generateChecks, TARGET };
