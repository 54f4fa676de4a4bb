export const UNSCROLLABLE = {};
