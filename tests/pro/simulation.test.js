import * as fc from 'fast-check';

import { createAccount } from '../support/fakeICloud';
import { check } from '../support/property';
import { entriesOf } from '../support/records';
import { loadDevice } from '../support/syncingDevice';

let mockSerial = 0;
// Repeatable, and in no order.
jest.mock('expo-crypto', () => ({
  randomUUID: () => (Math.imul((mockSerial += 1), 2654435761) >>> 0).toString(16),
}));

const DAY_MS = 86_400_000;
const START = Date.parse('2027-01-05T10:00:00Z');
const SKEWS = [0, 3 * DAY_MS, -5 * DAY_MS, 0];
const PHOTO_BYTES = 2000;
const PLACES = ['Bathroom', 'bathroom', 'Bag', 'Fridge'];
const [newPhone, ...devices] = SKEWS.map(loadDevice).reverse();

/** What has been done on all devices, noted apart from the code under test. */
let world;

const pick = (items, number) => items[number % items.length];
const stored = (device, id) => device.disk.read(`product:${id}`);
const bytesOf = (photo) => Buffer.alloc(PHOTO_BYTES, photo);

function turnTo(device) {
  world.elapsed += 60_000;
  jest.setSystemTime(START + world.elapsed + SKEWS[[...devices, newPhone].indexOf(device)]);
}

/** Makes a change to one of the device's products, and notes the version and events that it made. */
const toProduct = (change) => async (device, number) => {
  const before = pick(device.state().products, number);
  if (before) await noting(device, before.id, () => change(device, before, number));
};

async function noting(device, id, action) {
  const before = device.disk.items.get(`product:${id}`);
  await action();
  if (device.disk.items.get(`product:${id}`) === before) return;
  const version = stored(device, id);
  world.versions.push(version);
  for (const event of version.history ?? []) {
    const known = world.events.get(event.id) ?? { device, productId: id };
    world.events.set(event.id, { ...known, isUndone: known.isUndone || Boolean(event.deletedAt) });
  }
}

/** She has destroyed the only copy herself: by a deletion, or by signing out before the upload. */
function excuseUnsent(device, isGone) {
  for (const [id, event] of world.events) {
    const name = event.isUndone ? new RegExp(`\\.${id}~\\d+~x`) : new RegExp(`\\.${id}~`);
    const isSent = [...world.account.files.keys()].some((file) => name.test(file));
    if (event.device === device && !isSent && isGone(id, event)) world.excused.add(id);
  }
}

async function newPhoto(device) {
  const name = `${START}-${(mockSerial += 1)}.jpg`;
  await device.photoFiles.write(name, bytesOf(name));
  return name;
}

const EDITS = {
  async add(device, number) {
    const id = device.newProductId();
    const fields = {
      name: `Product ${id}`,
      category: 'makeup',
      state: 'unopened',
      locationId: pick(device.state().locations, number)?.id ?? null,
      photoPath: number % 2 ? await newPhoto(device) : null,
    };
    await noting(device, id, () => device.addProduct(id, fields));
  },
  rename: toProduct((device, { id }) =>
    device.editProduct(id, { name: `Name ${(mockSerial += 1)}` }),
  ),
  rephotograph: toProduct(async (device, { id }) =>
    device.editProduct(id, { photoPath: await newPhoto(device) }),
  ),
  mark: toProduct((device, { id, state }) =>
    device.markProduct(id, state === 'inUse' ? 'idle' : 'inUse'),
  ),
  async undo(device, number) {
    const { id, state } = pick(device.state().products, number) ?? {};
    if (!id) return;
    await noting(device, id, () => device.markProduct(id, state === 'inUse' ? 'usedUp' : 'inUse'));
    const { onUndo } = device.useToast.getState().toast;
    if (number % 2 && !world.isInPass) await device.sync();
    await noting(device, id, async () => onUndo?.());
  },
  delete: toProduct((device, { id }) => {
    excuseUnsent(device, (_, { productId }) => productId === id);
    return device.deleteProduct(id);
  }),
  addLocation: (device, number) => device.addLocation(pick(PLACES, number)),
  moveToBag: toProduct(async (device, { id }) => {
    const bag = device.locationNamed('Bag');
    await device.editProduct(id, { locationId: bag.id }, bag.changes);
  }),
  changeLocation(device, number) {
    const { id } = pick(device.state().locations, number) ?? {};
    if (!id) return;
    return number % 3
      ? device.renameLocation(id, pick(PLACES, number >> 2))
      : device.deleteLocation(id);
  },
};

/** Runs a pass in which something happens at one of its calls. */
async function passWith(device, number, atCall) {
  const cloud = device.iCloud.device;
  let calls = number % 14;
  cloud.fault = () => (calls-- === 0 ? atCall() : undefined);
  world.isInPass = true;
  await device.sync({ startsAnew: true });
  world.isInPass = false;
  cloud.fault = () => undefined;
}

const ACTIONS = {
  ...EDITS,
  sync: (device) => device.sync({ startsAnew: true }),
  async syncFully(device) {
    for (let round = 0; round < 3; round += 1) {
      device.iCloud.device.settle();
      await device.sync({ startsAnew: true });
    }
    device.iCloud.device.settle();
  },
  async cutOff(device, number) {
    await passWith(device, number, () => pick(['fails', 'hangs', 'is cut off'], number >> 4));
    await device.restart();
  },
  async editDuringPass(device, number) {
    let edit;
    await passWith(
      device,
      number,
      () => void (edit = pick(Object.values(EDITS), number >> 4)(device, number)),
    );
    await edit;
  },
  async storageFails(device, number) {
    const last = device.disk.writes + (number % 4);
    device.disk.fails = (call) => call === 'write' && device.disk.writes >= last;
    await device.sync({ startsAnew: true });
    device.disk.fails = () => false;
  },
  /** Some of the system's work, out of order, with some uploads left halfway. */
  trickle(device, number) {
    device.iCloud.device.chores().forEach((chore, index) => {
      const roll = Math.imul(number + index, 2654435761) >>> 29;
      if (roll < 5) chore(roll === 0);
    });
  },
  goOffline: ({ iCloud: { device } }, number) => (device.isOnline = number % 2 === 0),
  /** iCloud has no room, or room for records and none for photos. */
  async syncWhenFull(device, number) {
    world.account.roomFor = number % 2 ? 0 : PHOTO_BYTES - 1;
    await ACTIONS.syncFully(device);
    world.account.roomFor = Infinity;
  },
  async signOutAndIn(device) {
    const held = JSON.stringify([...device.disk.items.values()]);
    excuseUnsent(device, (id) => !held.includes(`\\"${id}\\"`));
    const photos = await device.photoFiles.list();
    for (const { photoPath } of world.versions) {
      if (photoPath && !photos.includes(photoPath) && device.iCloud.device.isSending(photoPath))
        world.excused.add(photoPath);
    }
    world.hasSignedOut = true;
    device.iCloud.device.signIn(null);
    expect(await device.sync()).toBe('cloudSignedOut');
    device.iCloud.device.signIn(world.account);
  },
  /** The latest version of a product by its name, and no use to anyone. */
  plantBadFile(device, number) {
    const product = pick(world.versions, number);
    if (number % 3) return;
    const text = JSON.stringify({ ...product, v: 2, name: 'Bad' });
    const name = `product~${product.id}~009999999999999~${pick(['000', 'x'], number >> 1)}~${number % 2}0000000.json`;
    world.account.files.set(name, Buffer.from(number % 2 ? text : text.slice(0, 20)));
    world.hasBadFile = true;
  },
  wait: (_, number) => (world.elapsed += (number % 8) * 3_600_000),
};

const WEIGHTS = {
  rename: 2,
  rephotograph: 2,
  mark: 4,
  undo: 3,
  moveToBag: 4,
  sync: 4,
  syncFully: 8,
  syncWhenFull: 3,
  trickle: 5,
  cutOff: 3,
  editDuringPass: 2,
};
const anyStep = fc.tuple(
  fc.oneof(
    ...Object.keys(ACTIONS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 1,
    })),
  ),
  fc.nat(2),
  fc.noBias(fc.nat(999)),
);

async function converge(among, rounds = 6) {
  let outcomes;
  for (let round = 0; round < rounds; round += 1) {
    outcomes = [];
    for (const device of among) {
      turnTo(device);
      device.iCloud.device.settle();
      outcomes.push(await device.sync({ startsAnew: true }));
      device.iCloud.device.settle();
    }
  }
  const settled = [null, world.hasBadFile ? 'cloudUnreadable' : null];
  expect(outcomes.filter((outcome) => !settled.includes(outcome))).toEqual([]);
}

/** A phone can be lost at any moment, so no record may be sent ahead of its photo. */
function expectPhotosWithTheirRecords() {
  const names = [...world.account.files.keys()];
  for (const name of names.filter((one) => /^product~.*~\d{3}~(?!.0000000)/.test(one))) {
    const [, photo] = /"photoPath":"(.+?)"/.exec(world.account.files.get(name)) ?? [];
    if (!photo || world.hasSignedOut) continue;
    const isSent = names.some((one) => one.startsWith(`seal~${photo}`));
    expect(isSent || devices.some(({ iCloud }) => iCloud.device.isSending(photo))).toBe(true);
  }
}

const shelfOf = ({ state }) => ({ products: state().products, locations: state().locations });

async function expectNothingLost(device) {
  const { products, locations } = shelfOf(device);
  for (const id of new Set(world.versions.map((version) => version.id))) {
    const versions = world.versions.filter((version) => version.id === id);
    const last = versions
      .map(({ updatedAt }) => updatedAt)
      .sort()
      .at(-1);
    const latest = versions.filter(({ updatedAt }) => updatedAt === last);
    const product = products.find((one) => one.id === id);
    expect(Boolean(product)).toBe(!latest.some(({ deletedAt }) => deletedAt));
    if (!product) continue;

    const { name, state, photoPath, history } = product;
    expect(latest).toContainEqual(expect.objectContaining({ name, state, photoPath }));
    if (photoPath && !world.excused.has(photoPath))
      expect(Buffer.from((await device.photoFiles.read(photoPath)) ?? [])).toEqual(
        bytesOf(photoPath),
      );
    const undoneById = Object.fromEntries(
      history.map((event) => [event.id, Boolean(event.deletedAt)]),
    );
    for (const [eventId, { productId, isUndone }] of world.events) {
      if (productId === id && !world.excused.has(eventId))
        expect(undoneById).toMatchObject({ [eventId]: isUndone });
    }
  }
  const places = locations.map(({ name }) => name.toLowerCase());
  expect(places).toEqual([...new Set(places)]);
  const joined = device.disk
    .all('location')
    .filter(({ joinedTo }) => joinedTo)
    .map(({ id }) => id);
  expect(products.filter(({ locationId }) => joined.includes(locationId))).toEqual([]);
}

test('three devices end equal with nothing lost, and a new phone gets the same after pruning', () =>
  check(
    fc.asyncProperty(
      fc.array(anyStep, { minLength: 20, maxLength: 70, size: 'max' }),
      async (steps) => {
        jest.useFakeTimers({ now: START });
        mockSerial = 0;
        world = {
          account: createAccount(),
          elapsed: 0,
          versions: [],
          events: new Map(),
          excused: new Set(),
        };
        for (const device of [...devices, newPhone]) {
          await device.reset(world.account, entriesOf());
          device.iCloud.device.isPrompt = false;
        }
        // A few products that all have, so that most steps meet another device's.
        turnTo(devices[1]);
        await EDITS.addLocation(devices[1], 0);
        for (const number of [0, 1, 3]) await EDITS.add(devices[1], number);
        await converge(devices, 4);
        for (const [action, index, number] of steps) {
          turnTo(devices[index]);
          await ACTIONS[action](devices[index], number);
          expectPhotosWithTheirRecords();
        }

        devices.forEach(({ iCloud }) => (iCloud.device.isOnline = true));
        await converge(devices);
        const photosInUse = devices[0].state().products.flatMap(({ photoPath }) => photoPath ?? []);
        const seals = [...world.account.files.keys()].filter((name) =>
          photosInUse.some(
            (photo) =>
              name.startsWith(`seal~${photo}`) &&
              world.account.files.has(name.replace(/^seal(.*)~\w+$/, 'photo$1')),
          ),
        );
        for (let month = 0; month < 2; month += 1) {
          world.elapsed += 31 * DAY_MS;
          await converge([devices[0]], 2);
        }
        expect([...world.account.files.keys()]).toEqual(expect.arrayContaining(seals));
        await converge([newPhone]);
        for (const device of [...devices, newPhone]) {
          expect(shelfOf(device)).toEqual(shelfOf(devices[0]));
          await expectNothingLost(device);
        }
      },
    ),
    80,
  ));
