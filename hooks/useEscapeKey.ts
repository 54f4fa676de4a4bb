/** A phone has its back gesture for this. */
export const useEscapeKey = (_onEscape: () => void): void => undefined;
