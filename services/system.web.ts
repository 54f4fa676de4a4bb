export const restartApp = () => window.location.reload();

/** A page cannot open the browser's site settings. */
export const openSystemSettings = null;
