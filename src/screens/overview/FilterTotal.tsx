import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { SumLine } from '@/components/Figures';
import type { Tile } from '@/domain/overview/types';
import { useMoney } from '@/features/business/queries';
import { useHomeQuery } from '@/features/overview/queries';
import { formatNumber, formatPeriod } from '@/lib/common/format';

/** Says what a tile's list holds, and repeats the tile's figures. */
export function FilterTotal({ tile }: { tile: Tile }): ReactElement | null {
  const money = useMoney();
  const home = useHomeQuery().data;
  if (!home) return null;
  const { count, amountMinor } = home.tallies[tile];
  const meaning = {
    quoted: 'awaiting an answer',
    unpaid: 'unpaid, not yet late',
    overdue: 'overdue',
    paid: `paid in ${formatPeriod(home.period)}`,
  }[tile];
  return (
    <Card>
      <SumLine total label={`${formatNumber(count)} ${meaning}`} value={money(amountMinor)} />
    </Card>
  );
}
