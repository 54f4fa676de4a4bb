export const VIEW_NAMES = { day: 'Day', week: 'Week' };
