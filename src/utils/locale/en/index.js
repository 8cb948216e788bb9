import { word } from '@/utils/locale/patterns';
import { words } from './words';

/** @type {import('@/utils/locale/languages').Language} */
export const en = {
  name: 'English',
  load: async () => words,
  input: {
    monthNames:
      'january february march april may june july august september october november december',
    expiry: [
      word(
        'exp(?:ir(?:y|es|ed|ation))?',
        'use (?:by|before)',
        'best (?:by|before)',
        'until',
        'b\\.? ?b\\.?(?: ?[ed])?',
      ),
    ],
    made: [word('mf[gd]', 'manufactur(?:ed?|ing)', 'made', 'prod(?:uced|uction)?', 'pd', 'dom')],
    filler: [word('date(?: d[ei])?', 'dt', 'end', 'of', 'on', 'opened', 'lot')],
    lot: [word('lot', 'batch')],
    today: 'today',
    yesterday: 'yesterday',
    numbers: ['one two three four five six seven eight nine ten eleven twelve', 'a'],
    day: 'days?',
    week: 'weeks?',
    month: 'months?',
    year: 'years?',
    about: 'about |~ ?',
    agoAfter: ' ago',
    periodMonths: 'm|mos?|mths?|months?',
    periodYears: 'y|yrs?|years?',
    ml: 'ml|millilit(?:re|er)s?',
    g: 'g|gr|grams?',
    pcs: 'pcs?|pieces?|ea',
    without: 'no|non|without|sans',
    free: 'free',
    with: 'with|avec',
  },
};
