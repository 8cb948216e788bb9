// What packs print around a date, whatever the app's language. All of it is matched against text
// in lower case and without accents.

/** In English, French, German, Spanish and Italian. */
const MONTH_NAMES = [
  'january janvier januar janner enero gennaio',
  'february fevrier februar febrero febbraio',
  'march mars marz maerz mrz marzo',
  'april avril abril aprile',
  'may mai mayo maggio',
  'june juin juni junio giugno',
  'july juillet juli julio luglio',
  'august aout agosto',
  'september septembre septiembre setiembre settembre',
  'october octobre oktober octubre ottobre',
  'november novembre noviembre',
  'december decembre dezember diciembre dicembre',
].map((names) => names.split(' '));

const CANADIAN_MONTHS = 'ja fe mr al ma jn jl au se oc no de'.split(' ');

/**
 * @param {string} word
 * @returns {number | null} 1 is January. Null too for a stump such as "jui", which fits two.
 */
export function monthNamed(word) {
  if (word.length < 3) return CANADIAN_MONTHS.indexOf(word) + 1 || null;
  const months = MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(word)) ? index + 1 : [],
  );
  return months.length === 1 ? (months[0] ?? null) : null;
}

/** @type {(...patterns: string[]) => string} */
const words = (...patterns) => `(?<![a-z])(?:${patterns.join('|')})(?![a-z])`;

// "Antes de" and "jusqu'au" must take their last word along, or it would read as a Canadian month.
const LINK = "(?:[ '’]+(?:de|del|du|di|al|au|el|il|le|la|fin|fine|finales))*";

// Joined to its digits, one letter is more likely the start of a batch code.
/** @param {string} letters */
const initial = (letters) => `(?<![a-z\\d])[${letters}](?=[ .:]+\\d|\\d+[-/.]\\d)`;

export const EXPIRY_MARK = [
  words('exp(?:ir(?:y|es|ed|ation))?', 'use (?:by|before)', 'best (?:by|before)', 'until'),
  words('b\\.? ?b\\.?(?: ?[ed])?', 'mhd', 'haltbar', 'verwendbar', 'verw', 'verfall(?:sdatum)?'),
  words('ablauf(?:datum)?', 'ddm', 'dluo', 'dlc', 'ma(?=[ /]+bb)', '(?<=bb/)ma'),
  words('avant', 'jusqu', 'peremption', 'expire', 'per') + LINK,
  words('cad(?:uca|ucidad)?', 'ven(?:ce|cimiento)', 'vto', 'antes', 'hasta') + LINK,
  words('scad(?:e|enza)?', 'entro', 'fino') + LINK,
  initial('e'),
  '까지|(?:사용|유통|소비) ?기한|유효 ?기간|限期使用|限用|(?:使用|消費|有効)の?期限|有效期?限?',
  '保[质質]期|保存期限|到期日?|失效|前使用|まで',
].join('|');

export const MADE_MARK = [
  words('mf[gd]', 'manufactur(?:ed?|ing)', 'made', 'prod(?:uced|uction)?', 'pd', 'dom'),
  words('hergestellt', 'herstell(?:ungs)?datum'),
  words('fab(?:rique|rication|ricado|ricacion)?', 'elab(?:orado)?', 'prodotto', 'produzione') +
    LINK,
  initial('mp'),
  '제조(?:년월일|일자?)?|生[产產産]|[製制]造(?:年月日|日(?!期))?',
].join('|');

/** Words that say nothing of which date it is. */
export const FILLER = [
  words('(?:date|fecha|data)(?: d[ei])?', 'dt', 'datum', 'end', 'of', 'on', 'opened', 'lot'),
  words('mindestens', 'bis', 'ende', 'am', 'del', "d(?=['’])"),
  words('a (?:utiliser|consommer)', 'de preference', 'meilleur'),
  words('(?:da )?(?:usar|utilizar|consumir|consumar)(?:e|si)?', 'prefer(?:ente|ibil)mente'),
  '日期|至|请|於|于',
].join('|');

/** A lot number with the words that announce it. */
export const LOT = `(?:${words('lot(?:e|to)?', 'batch', 'charge', 'ch\\.?-? ?b')}|제조 ?번호|(?:生[产產])?批[号號]|製造番号|ロット)(?:[ .:#°]|n[or]?(?![a-z])|number|code)*[a-z-]*\\d[a-z\\d-]*`;

/** Dates beside these are written year first. */
export const YEAR_FIRST_WORD = /까지|제조|[年년]/;
export const ASIAN_SCRIPT = /[\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7af]/;
