// Seeded runs of the services over the real adapters, held against a model of what the owner was
// told had been saved.
import * as fc from 'fast-check';

import { startApp } from '@/services/actions/lifecycle';
import { renameLocation } from '@/services/actions/locations';
import { markProduct } from '@/services/actions/marking';
import { addProduct, deleteProduct, editProduct } from '@/services/actions/products';
import { changeSettings } from '@/services/actions/settings';
import { useStore } from '@/services/state/store';
import { useToast } from '@/services/state/toasts';
import { dayOf, instantOf, plusDays } from '@/utils/calendar/days';
import { expiryOf } from '@/utils/product/expiry';
import { isActive, MOVES } from '@/utils/product/states';
import { collect } from '@/utils/records/collection';
import { planReminders } from '@/utils/reminders/plan';
import { forgetMemory, resetDevice, returnToForeground } from '../support/device';
import { format } from '../support/english';
import { phone } from '../support/fakeNotifications';
import { disk } from '../support/fakeStorage';
import { anyDay, check, dayAt } from '../support/property';
import { entriesOf, locationRecord, productRecord } from '../support/records';
import { setTimeZone, ZONES } from '../support/timeZone';

const settle = () => jest.advanceTimersByTimeAsync(1);
const HOUR_MS = 3_600_000;

const target = fc.nat(5);
const step = (kind, fields) => fc.record({ kind: fc.constant(kind), ...fields });
const anyAction = fc.oneof(
  step('add', { shelfLifeDate: anyDay(0, 200), paoMonths: fc.integer({ min: 1, max: 6 }) }),
  step('edit', { target, shelfLifeDate: anyDay(0, 200) }),
  {
    weight: 2,
    arbitrary: step('mark', { target, move: fc.constantFrom(...MOVES), undo: fc.boolean() }),
  },
  step('remove', { target }),
  step('rename', { name: fc.constantFrom('Bag', 'Tote', 'Fridge') }),
  step('setClock', { hours: fc.integer({ min: -48, max: 0 }) }),
  step('settings', {
    reminderTime: fc.constantFrom('00:00', '02:30', '09:00', '23:59'),
    weeklyDay: fc.nat(6),
  }),
  step('pass', { hours: fc.integer({ min: 1, max: 24 * 40 }) }),
  step('fly', { zone: fc.constantFrom(...ZONES) }),
  step('restart'),
);
const anyFault = fc.constantFrom('none', 'none', 'none', 'write', 'read', 'schedule', 'cancel');
const anyRun = fc.tuple(
  fc.constantFrom(3, 3, 150),
  fc.array(fc.tuple(anyAction, anyFault), { minLength: 10, maxLength: 25 }),
);

/** One owner, who remembers only what the app acknowledged. */
function createOwner(count) {
  resetDevice();
  setTimeZone('UTC');
  const products = Array.from({ length: count }, (_, index) =>
    productRecord({
      id: `${index}`,
      name: `[${index}]`,
      shelfLifeDate: dayAt(20 + ((index * 37) % 200)),
      paoMonths: 2,
    }),
  );
  disk.reset(entriesOf({ products, locations: [locationRecord('bag', 'Bag')] }));
  const told = new Map(
    products.map(({ id, state, shelfLifeDate }) => [id, { state, shelfLifeDate, events: 0 }]),
  );
  const remember = (id, change) => told.set(id, { ...told.get(id), ...change });
  let added = count;
  let stop = startApp();

  const actions = {
    async add({ shelfLifeDate, paoMonths }) {
      const id = `${added++}`;
      const fields = {
        name: `[${id}]`,
        category: 'makeup',
        state: 'unopened',
        shelfLifeDate,
        paoMonths,
      };
      if ((await addProduct(id, fields)).ok)
        remember(id, { state: 'unopened', shelfLifeDate, events: 0 });
    },
    async edit({ target, shelfLifeDate }) {
      if ((await editProduct(`${target}`, { shelfLifeDate })).ok)
        remember(`${target}`, { shelfLifeDate });
    },
    async mark({ target, move, undo }) {
      const id = `${target}`;
      const [first] = await Promise.all([markProduct(id, move), markProduct(id, move)]);
      if (!first.ok || told.get(id).state === move) return;
      if (undo) await useToast.getState().toast.onUndo();
      else remember(id, { state: move, events: told.get(id).events + 1 });
    },
    async remove({ target }) {
      if ((await deleteProduct(`${target}`)).ok) told.delete(`${target}`);
    },
    settings: ({ reminderTime, weeklyDay }) => changeSettings({ reminderTime, weeklyDay }),
    rename: ({ name }) => renameLocation('bag', name),
    setClock({ hours }) {
      jest.setSystemTime(Date.now() + hours * HOUR_MS);
      returnToForeground();
    },
    pass({ hours }) {
      jest.setSystemTime(Date.now() + hours * HOUR_MS);
      phone.deliverDue();
      returnToForeground();
    },
    fly({ zone }) {
      setTimeZone(zone);
      returnToForeground();
    },
    restart() {
      stop();
      forgetMemory();
      stop = startApp();
    },
  };

  async function perform(action, fault) {
    disk.fails = phone.fails = (call) => call === fault;
    await actions[action.kind](action);
    await settle();
    disk.fails = phone.fails = () => false;
    // After a fault that the app has owned up to, she opens it again.
    const { status, remindersFailed } = useStore.getState();
    if (status === 'failed' || remindersFailed) actions.restart();
    await settle();
  }
  return { told, perform, leave: () => stop() };
}

const afterEveryStep = (verify) =>
  check(
    fc.asyncProperty(anyRun, async ([count, steps]) => {
      const owner = createOwner(count);
      await settle();
      try {
        for (const [action, fault] of steps) {
          await owner.perform(action, fault);
          verify(collect([...disk.items]), owner.told);
        }
      } finally {
        owner.leave();
      }
    }),
    30,
  );

test('nothing acknowledged is lost, and nothing is half saved', () =>
  afterEveryStep((stored, told) => {
    expect(stored.unreadable).toEqual([]);
    expect(JSON.stringify(useStore.getState().products)).toBe(JSON.stringify(stored.products));
    const summaries = stored.products.map(({ id, state, shelfLifeDate, openedDate, history }) => {
      const events = history.filter(({ deletedAt }) => !deletedAt);
      expect([state, openedDate !== null]).toEqual([
        events.at(-1)?.toState ?? 'unopened',
        events.some(({ toState }) => toState === 'inUse'),
      ]);
      return [id, { state, shelfLifeDate, events: events.length }];
    });
    expect(Object.fromEntries(summaries)).toEqual(Object.fromEntries(told));
  }));

test('what is pending is the plan, which holds every reminder due before the notice', () =>
  afterEveryStep((stored) => {
    const pending = phone.list();
    const byId = (reminders) =>
      Object.fromEntries(reminders.map((reminder) => [reminder.id, reminder]));
    expect(byId(pending)).toEqual(byId(planReminders(stored, new Date()).map(format.reminder)));
    expect(pending.length).toBeLessThanOrEqual(60);

    const { notice } = byId(pending);
    const missing = stored.products.filter(isActive).flatMap((product) =>
      [30, 14, 7].filter((days) => {
        const { reminderTime, heldReminderAt } = stored.settings;
        const day = plusDays(expiryOf(product), -days);
        const held = new Date(heldReminderAt);
        const due = dayOf(held) === day ? held : instantOf(day, reminderTime);
        if (due <= Date.now() || due >= notice.fireAt) return false;
        const reminder = pending.find(({ id }) => id === `reminder:${dayOf(due)}`);
        const line = reminder?.body.split('\n').find((text) => text.startsWith(`${days} days`));
        return reminder?.fireAt !== due.getTime() || !line?.includes(product.name);
      }),
    );
    expect(missing).toEqual([]);
  }));

test('every version of a product or location has a greater updatedAt than the last', () =>
  afterEveryStep(() => {
    const notLater = disk.overwrites
      .filter(({ key }) => /^(product|location):/.test(key))
      .filter(({ before, after }) => !(JSON.parse(after).updatedAt > JSON.parse(before).updatedAt));
    expect(notLater).toEqual([]);
  }));
