export const HOUR_HEIGHT = 56;
export const RAIL_WIDTH = 46;
export const DRAG_STEP_MINUTES = 15;
/** Shorter blocks are drawn this long, to hold a line of text. */
export const SHORTEST_DRAWN_MINUTES = 20;
export const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export const heightOf = (minutes: number) => (minutes * HOUR_HEIGHT) / 60;
