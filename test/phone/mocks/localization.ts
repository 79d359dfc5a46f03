jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [
    {
      languageTag: 'en-US',
      languageCode: 'en',
      regionCode: 'US',
      currencyCode: 'USD',
      currencySymbol: '$',
      decimalSeparator: '.',
      digitGroupingSeparator: ',',
      textDirection: 'ltr',
    },
  ]);
  const getCalendars = jest.fn(() => [
    { calendar: 'gregory', timeZone: 'Europe/Lisbon', uses24hourClock: false, firstWeekday: 1 },
  ]);
  return { getLocales, getCalendars, useLocales: getLocales, useCalendars: getCalendars };
});
