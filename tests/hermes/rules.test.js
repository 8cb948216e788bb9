import { readdirSync } from 'node:fs';

import { generateCollection } from '../../bench/collections';
import { runInHermes } from '../support/hermes';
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
