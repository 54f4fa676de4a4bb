import type { MigrationManifest } from 'redux-persist';

/** Raise it, add a migration under the new number, and add a fixture, whenever the stored shape changes. */
export const STORE_VERSION = 1;

export const MIGRATIONS: MigrationManifest = {};
