import { useState } from 'react';

import { periodHolding, periodOf, type Period } from '@/domain/common/periods';
import { useBusiness } from '@/features/business/queries';
import { useToday } from '@/features/common/hooks';

/** It follows the current tax or calendar year, until another is chosen. */
export function useChosenYear(first?: number): [Period, (year: number) => void] {
  const current = periodHolding(useToday(), useBusiness().currency);
  const [chosen, setChosen] = useState(first ?? null);
  return [
    periodOf(current.kind, chosen ?? current.year),
    (year) => setChosen(year === current.year ? null : year),
  ];
}
