import type { ReactElement, ReactNode } from 'react';

import { Card, Section } from '@/components/Card';
import { SumLine } from '@/components/Figures';
import { Text } from '@/components/Text';
import type { Holdings } from '@/domain/backup/types';
import { formatNumber } from '@/lib/common/format';

interface Props {
  title: string;
  holdings: Holdings;
  /** Further lines. */
  children?: ReactNode;
}

export function HoldingsCard({ title, holdings, children }: Props): ReactElement {
  return (
    <Section title={title}>
      <Card>
        <Text variant="heading">{holdings.businessName}</Text>
        <SumLine label="Clients" value={formatNumber(holdings.clients)} />
        <SumLine label="Jobs" value={formatNumber(holdings.jobs)} />
        <SumLine label="Quotes and invoices" value={formatNumber(holdings.documents)} />
        <SumLine label="Receipts and expenses" value={formatNumber(holdings.receipts)} />
        <SumLine label="Trips" value={formatNumber(holdings.trips)} />
        {children}
      </Card>
    </Section>
  );
}
