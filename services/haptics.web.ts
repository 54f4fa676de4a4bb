/** A browser's buzz is too coarse to stand in for a tap. */
export const haptics = { tick: () => undefined, success: () => undefined };
