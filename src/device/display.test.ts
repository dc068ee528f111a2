import { getCalendars, getLocales } from 'expo-localization';
import { Appearance } from 'react-native';
import { display } from './display';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

it.each([
  {
    locale: { languageTag: 'pt-BR', regionCode: 'BR', currencyCode: 'BRL', decimalSeparator: ',' },
    calendar: { uses24hourClock: true, firstWeekday: 1 },
    expectedLocale: {
      languageTag: 'pt-BR',
      regionCode: 'BR',
      currencyCode: 'BRL',
      decimalSeparator: ',',
      uses24HourClock: true,
      firstWeekday: 0,
    },
  },
  {
    locale: { languageTag: 'en', regionCode: null, currencyCode: null, decimalSeparator: null },
    calendar: { uses24hourClock: false, firstWeekday: null },
    expectedLocale: {
      languageTag: 'en',
      regionCode: null,
      currencyCode: 'USD',
      decimalSeparator: '.',
      uses24HourClock: false,
      firstWeekday: 1,
    },
  },
])('reads the preferences of $locale.languageTag', ({ locale, calendar, expectedLocale }) => {
  jest.mocked(getLocales).mockReturnValue([locale] as never);
  jest.mocked(getCalendars).mockReturnValue([calendar] as never);

  expect(display.getLocale()).toEqual(expectedLocale);
});

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('sets the appearance "%s" as the color scheme "%s"', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  display.setNativeAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
