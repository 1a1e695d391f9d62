import * as createTables from './001-create-tables';

/** In order of execution. */
export const migrations = [createTables];
