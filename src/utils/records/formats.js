import { isDay } from '@/utils/calendar/days';

const TIME = '(?:[01]\\d|2[0-3]):[0-5]\\d';
const TIME_OF_DAY = new RegExp(`^${TIME}$`);
const INSTANT = new RegExp(
  `^\\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\\d|3[01])[T ]${TIME}:[0-5]\\d(?:\\.\\d{1,9})?(?:Z| ?[+-][\\d:]{2,5})$`,
);

/** @satisfies {Record<string, (text: string) => boolean>} */
export const FORMATS = {
  day: isDay,
  time: (text) => TIME_OF_DAY.test(text),
  // The pattern allows offsets that Date cannot read. Only those need the slower second check.
  instant: (text) => INSTANT.test(text) && (text.endsWith('Z') || !Number.isNaN(Date.parse(text))),
};
