// Meetings that are too rare to leave to the simulation's dice.
import { createAccount } from '../support/fakeICloud';
import { entriesOf, productRecord } from '../support/records';
import { loadDevice, syncInTurn } from '../support/syncingDevice';

const [a, b, c] = [loadDevice(), loadDevice(), loadDevice()];
const PHOTO = '1-a.jpg';
const serum = productRecord({ name: 'Serum', photoPath: PHOTO });
let account;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-05T10:00:00Z') });
  account = createAccount();
  await a.reset(account, entriesOf({ products: [serum] }));
  await a.photoFiles.write(PHOTO, Buffer.from('The whole picture'));
  for (const device of [b, c]) await device.reset(account, entriesOf());
  await syncInTurn(a);
});

test('an event that could not be sent outlives a deletion that a later edit overrules', async () => {
  await syncInTurn(b, c);
  await a.markProduct(serum.id, 'inUse');
  await jest.advanceTimersByTimeAsync(1000);
  await b.deleteProduct(serum.id);
  await syncInTurn(b);
  a.iCloud.device.roomFor = 0;
  await syncInTurn(a);
  a.iCloud.device.roomFor = Infinity;
  await jest.advanceTimersByTimeAsync(1000);
  await c.editProduct(serum.id, { name: 'Kept' });
  await syncInTurn(c, a, b);
  expect(b.state().products).toMatchObject([{ name: 'Kept', history: [{ toState: 'inUse' }] }]);
});

test('an iCloud that refuses writes does not stop what the user receives', async () => {
  await b.addLocation('Bag');
  b.iCloud.device.roomFor = 0;
  await syncInTurn(b);
  expect([await b.sync(), b.state().products.length]).toEqual(['cloudFull', 1]);
});

test.each(['product~', 'photo~'])(
  'a file %s… that stays cut short is sent again',
  async (start) => {
    const name = [...account.files.keys()].find((one) => one.startsWith(start));
    account.files.set(name, account.files.get(name).subarray(0, 5));
    await syncInTurn(b);
    expect([await b.sync(), await b.photoFiles.list()]).toEqual(['cloudUnreadable', []]);
    await syncInTurn(a, b);
    expect(await b.sync()).toBeNull();
    expect(Buffer.from(await b.photoFiles.read(PHOTO)).toString()).toBe('The whole picture');
  },
);

test('a record that is unreadable here is neither written over nor deleted elsewhere', async () => {
  await b.reset(account, entriesOf({ raw: { [`product:${serum.id}`]: '{"v":2}' } }));
  await syncInTurn(b, a);
  expect([b.disk.all('product'), a.state().products.length]).toEqual([[{ v: 2 }], 1]);
});
