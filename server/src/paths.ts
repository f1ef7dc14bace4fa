// This file sits at the depth of the built bundle, so the same addresses work from src/ and dist/.
export const MIGRATIONS_FOLDER = new URL('./db/migrations/', import.meta.url);
export const CATALOG_FOLDER = new URL('../catalog/', import.meta.url);
