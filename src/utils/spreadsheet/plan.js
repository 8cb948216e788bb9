import { v5 as idFrom } from 'uuid';

import { NO_COUNTS } from '@/utils/importing/plan';
import { findLocationNamed, locationKey, newLocation } from '@/utils/inventory/locations';
import { LIMITS } from '@/utils/limits';
import { groupBy } from '@/utils/lists';
import { oncePerRecord } from '@/utils/oncePerRecord';
import { changeOf } from '@/utils/records/batch';
import { hasRowId, revived, rowInstant } from '@/utils/records/changeTimes';
import { keyOf } from '@/utils/records/kinds';
import { CATEGORIES, FORMAT_VERSION, withoutUnused } from '@/utils/records/schema';
import { fail, message, Refusal } from '@/utils/result';
import { readRows } from './rows';
import { findHeadings, tableOf } from './table';
import { SHEET_FIELDS } from './vocabulary';

/** @import { Location, Product } from '@/utils/records/schema' */
/** @import { Plan, Shelf } from '@/utils/importing/plan' */
/** @import { Context } from './cells' */
/** @import { ReadRow } from './rows' */
/** @import { Sheet } from './table' */
/** @import { Target } from './vocabulary' */

const ID_SPACE = '6f1d2c3a-8b47-4e0a-9c55-2d7e91a4b6f8';

/** @type {Target[]} */
const TARGETS = [...SHEET_FIELDS, 'skip'];

/** The same row gives the same id, in any order of columns and whatever the user answers. */
const contentOf = oncePerRecord((/** @type {string[]} */ cells) =>
  JSON.stringify(
    cells
      .map((cell) => cell.trim().slice(0, LIMITS.notes))
      .filter(Boolean)
      .sort(),
  ),
);

/** @param {ReadRow['fields'] | Product} product */
const likenessOf = ({ brand, name, shade, shelfLifeDate, openedDate, purchaseDate }) =>
  [brand, name, shade, shelfLifeDate, openedDate, purchaseDate].join('\n').toLowerCase();

/**
 * Gives each row its id, and leaves out those that the user has: by that id, or else as a product with the
 * same names and dates that no other row stands for.
 * @type {(read: ReadRow[], products: Product[]) => (ReadRow & { id: string })[]}
 */
function newRows(read, products) {
  /** @type {Map<string, number>} */
  const seen = new Map();
  const unclaimed = new Map(products.map((product) => [product.id, product]));
  const unknown = read
    .map((one) => {
      const content = one.ownId ?? contentOf(one.row.cells);
      const earlier = seen.get(content) ?? 0;
      seen.set(content, earlier + 1);
      return {
        ...one,
        id: one.ownId && earlier === 0 ? one.ownId : idFrom(`${earlier} ${content}`, ID_SPACE),
      };
    })
    .filter(({ id }) => !unclaimed.delete(id));
  const alike = groupBy(unclaimed.values(), likenessOf);
  return unknown.filter(({ fields }) => !alike.get(likenessOf(fields))?.pop());
}

/**
 * The locations that the rows name and the shelf lacks, as far as there is room for them.
 * @type {(names: string[], shelf: Shelf, now: Date) => Location[]}
 */
function missingLocations(names, { locations }, now) {
  const all = [...locations];
  for (const name of names) {
    if (all.length >= LIMITS.locations) break;
    if (findLocationNamed(all, name)) continue;
    const id = idFrom(JSON.stringify(locationKey(name)), ID_SPACE);
    all.push(newLocation(id, name, all, rowInstant(now.getTime())));
  }
  return all.slice(locations.length);
}

/**
 * The preview has said which deleted products come back.
 * @type {(kind: 'product' | 'location', record: Product | Location) => import('@/utils/records/batch').Change}
 */
const adding = (kind, record) => ({
  ...changeOf(
    kind,
    record.id,
    (current, now, tombstone) => current ?? revived(record, tombstone, now),
  ),
  replacesUnreadable: true,
});

/** @type {(sheets: Sheet[], context: Context) => number} */
function chosenSheet(sheets, { words, answers }) {
  const known = sheets.map(({ rows }) => findHeadings(rows, words)?.known ?? 0);
  return sheets[Number(answers.sheet)] ? Number(answers.sheet) : known.indexOf(Math.max(...known));
}

/**
 * @param {Sheet[]} sheets None is empty.
 * @param {Shelf} shelf
 * @param {Context & { now: Date }} context
 * @returns {Plan}
 */
export function planSheet(sheets, shelf, context) {
  const { words, answers, now } = context;
  const chosen = chosenSheet(sheets, context);
  const sheet = sheets[chosen];
  const table = tableOf(sheet, words, answers.headings === 'yes');
  const columns = table.columns.map((column, index) => ({
    ...column,
    index,
    target: TARGETS.find((target) => target === answers[`column ${index}`]) ?? column.target,
    sample: table.rows.find(({ cells }) => cells[index]?.trim())?.cells[index] ?? '',
  }));
  const needsName = !columns.some(({ target }) => target === 'name');
  const { read, problems, questions } = readRows(
    { ...table, columns, rows: needsName ? [] : table.rows },
    context,
  );
  const rows = newRows(read, shelf.products);

  if (!findHeadings(sheet.rows, words)) {
    const text = sheet.rows.find((cells) => cells.join('').trim())?.join(' · ') ?? '';
    questions.unshift({ key: 'headings', kind: 'headings', text });
  }
  const unsorted = rows.filter(({ fields }) => !fields.category);
  if (unsorted.length > 0)
    questions.push({
      key: 'category',
      kind: 'category',
      count: unsorted.length,
      text: unsorted[0].fields.name,
    });
  const category = CATEGORIES.find((one) => one === answers.category) ?? CATEGORIES[0];

  const named = [...new Set(rows.flatMap(({ location }) => location ?? []))];
  const locations = missingLocations(named, shelf, now);
  const idsByName = new Map(
    [...shelf.locations, ...locations].map(({ id, name }) => [locationKey(name), id]),
  );
  const locationIds = new Map(named.map((name) => [name, idsByName.get(locationKey(name))]));
  const products = rows.map(({ id, row, location, fields }) => {
    const locationId = locationIds.get(location ?? '') ?? null;
    const isPlaced = !location || locationId !== null;
    if (!isPlaced)
      problems.push({
        row: row.number,
        text: location,
        cause: message('tooManyLocations', LIMITS.locations),
      });
    const notes = isPlaced
      ? fields.notes
      : [fields.notes, words.sheet.note(words.fields.locationId, location)]
          .filter(Boolean)
          .join('\n');
    return /** @type {Product} */ ({
      v: FORMAT_VERSION,
      id,
      ...withoutUnused({ ...fields, category: fields.category ?? category }),
      locationId,
      notes,
      // The app's own spreadsheet keeps the ids, which then cannot tell.
      ...(!hasRowId({ id }) && { isImported: true }),
      createdAt: now.toISOString(),
      updatedAt: rowInstant(now.getTime()),
      history: [],
    });
  });

  const deleted = products.filter(({ id }) => shelf.keys.has(keyOf('product', id))).length;
  return {
    products,
    locations,
    counts: {
      ...NO_COUNTS,
      added: products.length - deleted,
      revived: deleted,
      known: read.length - rows.length,
    },
    changes: [
      ...locations.map((location) => adding('location', location)),
      ...products.map((product) => adding('product', product)),
    ],
    problems: [...table.passedOver, ...problems].sort((a, b) => (a.row ?? 0) - (b.row ?? 0)),
    questions,
    needsName,
    columns: columns.filter(({ heading, sample }) => heading || sample),
    targets: TARGETS,
    sheets: { names: sheets.map(({ name }) => name), chosen },
  };
}

/**
 * The sheets that hold anything. Refuses what no answer could make importable.
 * @type {(sheets: Sheet[], words: Context['words']) => Sheet[]}
 */
export function usableSheets(sheets, words) {
  const used = sheets.filter(({ rows }) => rows.some((cells) => cells.some((cell) => cell.trim())));
  if (used.length === 0) throw new Refusal(fail('fileEmpty'));
  const counts = used.map((sheet) => tableOf(sheet, words, false).rows.length);
  if (Math.max(...counts) === 0) throw new Refusal(fail('noRows'));
  return used;
}
