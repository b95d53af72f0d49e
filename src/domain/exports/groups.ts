import { monthOf } from '@/domain/common/days';
import type { Day, Month } from '@/domain/common/types';

/** Groups come in the order of their first rows. */
export function groupsOf<Row, Key>(rows: readonly Row[], keyOf: (row: Row) => Key): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const key = keyOf(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

export function byMonth<Row extends { date: Day }>(rows: readonly Row[]): Map<Month, Row[]> {
  return groupsOf(rows, ({ date }) => monthOf(date));
}
