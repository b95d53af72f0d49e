import { addFixes, driveFrom, driveMetres } from '@/domain/mileage/drive';
import type { Fix } from '@/domain/mileage/types';

export function replay({ fixes }: { fixes: Fix[] }): { metres: number } {
  return { metres: driveMetres(addFixes(driveFrom(0), fixes, 0)) };
}
