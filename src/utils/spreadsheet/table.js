// Finds the table in a sheet: its headings, its sections, and the rows that are no products.
import { LIMITS } from '@/utils/limits';
import { TYPES } from '@/utils/product/types';
import { mentionsIn } from '@/utils/product/typeWords';
import { message } from '@/utils/result';
import { matchColumns } from './columns';
import { findHeadings } from './headings';
import { vocabularyOf } from './vocabulary';

/** @import { Words } from '@/utils/locale/en/words' */
/** @import { Status } from '@/utils/product/states' */
/** @import { Type } from '@/utils/product/types' */
/** @import { Category } from '@/utils/records/schema' */
/** @import { Message } from '@/utils/result' */
/** @import { Column } from './columns' */

/**
 * @typedef {object} Sheet
 * @property {string} name
 * @property {string[][]} rows
 * @property {string[][]} [plainRows] Without a workbook's formats. A row's id is made from these.
 * @property {string} [currency] What a backslash before a price stands for, in the file's encoding.
 */

/** @typedef {{ category?: Category, type?: Type, status?: Status }} Section What a title says of the rows under it. */
/** @typedef {{ number: number, cells: string[], section?: Section }} Row Numbered as the user's spreadsheet shows it. */

/**
 * Something that the user is told of, because it is not imported as it stands.
 * @typedef {{ row?: number, heading?: string, text: string, cause: Message }} Problem
 */

/** @typedef {{ columns: Column[], rows: Row[], passedOver: Problem[], width: number, hasHeadings: boolean }} Table */

const SENTENCE = /^(\S+\s+){8}|^(\S+\s+){3}.*[.!:]$|^[-•*]\s|[。！]$/;

/** @param {string[]} cells */
const filled = (cells) => cells.map((cell) => cell.trim()).filter(Boolean);

/** @type {(title: string, words: Words) => Section | undefined} For a title that is nothing but such a word. */
function sectionNamed(title, words) {
  const vocabulary = vocabularyOf(words);
  const text = title.slice(0, LIMITS.shortText).replace(/^my |[\s\d()]+$| products$/gi, '');
  const [category, status] = [vocabulary.category(text), vocabulary.state(text)];
  if (category) return { category };
  if (status && !vocabulary.word(text)) return { status };
  const { text: folded, mentions } = mentionsIn(text, words);
  const type =
    vocabulary.type(text) ?? mentions.find(({ start, end }) => end - start === folded.length)?.type;
  return type && { type, category: TYPES[type].category };
}

/** @param {string} text A product that is just called Mascara is not set off so. */
const isSetOff = (text) =>
  (/[A-Z]{3}/.test(text) && text === text.toUpperCase()) || /[s:]$|^[^a-z\d]+ /i.test(text);

/** @type {(cells: string[], nameAt: number, words: Words) => boolean} */
function isTotal(cells, nameAt, words) {
  const [first, ...others] = filled(cells);
  return (
    vocabularyOf(words).word(first.replace(/:.*\d.*/, '')) === 'total' &&
    others.every((cell) => /\d/.test(cell)) &&
    (cells[nameAt]?.trim() === first || !/[^\d\s.,]/.test(cells[nameAt] ?? ''))
  );
}

/**
 * @param {Sheet} sheet
 * @param {Words} words
 * @param {boolean} hasHeadings The user's answer, for a sheet with none that the app knows.
 * @returns {Table}
 */
export function tableOf(sheet, words, hasHeadings) {
  const all = sheet.rows.flatMap((cells, index) =>
    cells.some((cell) => cell.trim()) && !(index === 0 && /^sep=/i.test(cells[0]))
      ? { number: index + 1, cells }
      : [],
  );
  const found = findHeadings(sheet.rows, words);
  const headingRow = found ? found.last + 1 : hasHeadings ? all[0].number : 0;
  const headings = found?.cells ?? sheet.rows[headingRow - 1] ?? [];
  const below = all.filter(({ number }) => number > headingRow);
  const full = below.filter(({ cells }) => filled(cells).length > 1);
  const columns = matchColumns(headings, full.length > 0 ? full : below, words);
  const nameAt = columns.findIndex(({ target }) => target === 'name');

  /** @type {[Row[], Problem[]]} */
  const [rows, passedOver] = [[], []];
  /** @type {(row: Row, code: 'rowAboveHeadings' | 'rowOfHeadings' | 'rowOfTotals' | 'rowOfSection' | 'rowAside') => unknown} */
  const passOver = ({ number, cells }, code) =>
    passedOver.push({ row: number, text: filled(cells).join(' '), cause: message(code) });
  all
    .filter(({ number }) => number < (found ? found.first + 1 : headingRow))
    .forEach((row) => passOver(row, 'rowAboveHeadings'));

  const tab = sectionNamed(sheet.name, words);
  let [section, isAside, wasTitle] = [tab, false, false];
  below.forEach((row, index) => {
    const { number, cells } = row;
    const [text, second] = filled(cells);
    const isAlone = !second && full.length > 0;
    const followsGap = number > (below[index - 1]?.number ?? headingRow) + 1;
    const named = !second && index < below.length - 1 ? sectionNamed(text, words) : undefined;
    const isOutOfPlace = !cells[nameAt]?.trim();
    const isTitle = named
      ? !named.type || isOutOfPlace || isSetOff(text)
      : isAlone &&
        followsGap &&
        /^[^a-z]*[A-Z]{4}[^a-z]*$/.test(text) &&
        filled(below[index + 1]?.cells ?? []).length > 1;

    if (
      isAlone &&
      (vocabularyOf(words).word(text) === 'aside' || (followsGap && SENTENCE.test(text)))
    )
      isAside = true;
    else if (isTitle || (followsGap && filled(cells).length > 2)) isAside = false;

    if (headingRow > 0 && cells.length > 1 && cells.every((cell, at) => cell === headings[at]))
      passOver(row, 'rowOfHeadings');
    else if (isTotal(cells, nameAt, words)) passOver(row, 'rowOfTotals');
    else if (isAside) passOver(row, 'rowAside');
    else if (isTitle) {
      section = { ...(wasTitle ? section : tab), ...named };
      passOver(row, 'rowOfSection');
    } else rows.push({ number, cells, section });
    wasTitle = isTitle;
  });
  return {
    columns,
    rows,
    passedOver,
    width: headings.length || columns.length,
    hasHeadings: Boolean(found),
  };
}
