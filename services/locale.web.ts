import { createFormat } from '@/domain/format';

// expo-localization would also work out number formats that the app does not use, which slows start-up.
export const format = createFormat({ locale: navigator.language, uses24HourClock: null });

export const timeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
