import { readdirSync } from 'node:fs';
import { zipSync } from 'fflate';
import { encode } from 'iconv-lite';

import { exportFileOf } from '@/utils/backup/writing';
import { generateCollection } from '../../bench/collections';
import { runInHermes } from '../support/hermes';
import { planOf } from '../support/importer';
import { EUROPEAN, TIDY, xlsxOf } from '../support/sheets';
import { setTimeZone } from '../support/timeZone';
import { probe } from './probes';

test('every rule, with its libraries, loads in Hermes', () => {
  const files = readdirSync('src/utils', { recursive: true }).filter((file) =>
    file.endsWith('.js'),
  );
  const modules = files.map((file) => `require(${JSON.stringify(`./src/utils/${file}`)})`);
  const exported = runInHermes(`print(JSON.stringify([${modules}].map(Object.keys)))`, 'UTC');
  expect(exported).toHaveLength(files.length);
  expect(exported.flat()).toContain('readDate');
});

test('the file readers give what they give in Node', async () => {
  const rows = EUROPEAN.split('\n').map((line) => line.split(';'));
  const json = Buffer.from(exportFileOf(generateCollection(5, 7), new Date()).text);
  const files = [
    Buffer.from(TIDY),
    encode(TIDY, 'utf16le', { addBOM: true }),
    encode('Name,Notes\nうるおい化粧水,毎晩お風呂のあとに使っています', 'shift_jis'),
    await xlsxOf({
      Stash: [...rows, ...Array.from({ length: 6000 }, () => ['', 'No name', '1', '2026-01-02'])],
    }),
    json,
    zipSync({ 'a.json': json }),
  ];
  const summary = ({ products, problems }) => [products, problems.length];
  const inHermes = runInHermes(
    `import { planOf } from './tests/support/importer';
    Promise.all(${JSON.stringify(files.map((bytes) => [...bytes]))}.map((bytes) => planOf(Uint8Array.from(bytes), { answers: { encoding: 'shift_jis' } })))
      .then((plans) => print(JSON.stringify(plans.map(({ products, problems }) => [products, problems.length]))), (error) => print(error.stack));`,
    'UTC',
  );
  expect(inHermes.map(([products]) => products.length)).toEqual([6, 6, 1, 6, 5, 5]);
  expect(inHermes).toEqual(
    await Promise.all(
      files.map((bytes) => planOf(bytes, { answers: { encoding: 'shift_jis' } }).then(summary)),
    ),
  );
});

test.each(['Europe/Berlin', 'America/Los_Angeles'])(
  'in %s the rules give what they give in Node',
  async (zone) => {
    setTimeZone(zone);
    jest.useFakeTimers({ now: new Date('2027-01-05T10:00:00Z') });
    const entries = generateCollection(300, 7);
    jest.useRealTimers();
    const inHermes = runInHermes(
      `import { probe } from './tests/hermes/probes';
    probe(${JSON.stringify(entries)}).then((result) => print(JSON.stringify(result)), (error) => print(error.stack));`,
      zone,
    );
    expect(inHermes.collection.products).toHaveLength(300);
    expect(inHermes).toEqual(JSON.parse(JSON.stringify(await probe(entries))));
  },
);
