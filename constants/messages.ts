export const SAVE_FAILED = "Couldn't save, try again";
