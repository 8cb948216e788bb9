// ISO 4217. Hermes cannot list the codes, or say how many decimals each has.

/** Those that most owners pay in come first. */
const USUAL = 'USD EUR GBP JPY CNY KRW CAD AUD CHF HKD TWD SGD';
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF';
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND';
const OTHERS = `AED AFN ALL AMD AOA ARS AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD CDF
  COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB FJD FKP GEL GHS GIP GMD GTQ GYD HNL HTG HUF IDR ILS INR
  IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN
  MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SHP SLE
  SOS SRD SSP STN SVC SYP SZL THB TJS TMT TOP TRY TTD TZS UAH UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`;

export const USUAL_CURRENCIES = USUAL.split(' ');

/** @type {(codes: string, decimals: number) => [string, number][]} */
const having = (codes, decimals) => codes.split(/\s+/).map((code) => [code, decimals]);

const DECIMALS = new Map([
  ...having(`${USUAL} ${OTHERS}`, 2),
  ...having(NO_DECIMALS, 0),
  ...having(THREE_DECIMALS, 3),
]);

export const CURRENCIES = [...DECIMALS.keys()];

/** @type {(code: string | null | undefined) => code is string} */
export const isCurrency = (code) => DECIMALS.has(code ?? '');

/** @param {string} currency */
export const decimalsOf = (currency) => DECIMALS.get(currency) ?? 2;

const GROUPED_WITH_POINT =
  'ARS BAM BOB BRL COP CRC CZK DKK EUR HUF IDR NOK PLN RON RSD RUB SEK TRY UAH UYU VES';

/** @param {string} currency Whether 1.299 of it can only be thousands. */
export const groupsWithPoint = (currency) =>
  decimalsOf(currency) === 0 || GROUPED_WITH_POINT.includes(currency);
