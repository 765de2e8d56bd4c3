import createSchema from './001CreateSchema';

/** Each entry is the SQL of one schema version. A released entry is never edited. */
export const MIGRATIONS = [createSchema];
