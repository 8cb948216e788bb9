// The system's settings. Like Hermes, the clock under test does not follow a change of this zone.

export const system = {
  reset: () =>
    Object.assign(system, {
      timeZone: 'UTC',
      currencyCode: 'EUR',
      languageCode: 'en',
      regionCode: null,
    }),
};

export const getLocales = () => [
  {
    currencyCode: system.currencyCode,
    languageCode: system.languageCode,
    regionCode: system.regionCode,
  },
];
export const getCalendars = () => [{ timeZone: system.timeZone }];
