import { integer, type SQLiteBooleanBuilderInitial } from 'drizzle-orm/sqlite-core';

export function flag(): SQLiteBooleanBuilderInitial<''> {
  return integer({ mode: 'boolean' });
}
