import { getCalendars, getLocales } from 'expo-localization';
import { createFormat } from '@/domain/format';

export const format = createFormat({
  locale: getLocales()[0].languageTag,
  uses24HourClock: getCalendars()[0].uses24hourClock,
});

export const timeZone = () => getCalendars()[0].timeZone;
