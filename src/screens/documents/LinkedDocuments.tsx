import type { ReactElement } from 'react';

import { Card, Group, Section } from '@/components/Card';
import { Meter, SumLine } from '@/components/Figures';
import { Row } from '@/components/list/Row';
import { Text } from '@/components/Text';
import { partiesOf } from '@/domain/documents/drafts';
import { leftToBill } from '@/domain/documents/status';
import type { Document, DocumentView } from '@/domain/documents/types';
import { useMoney } from '@/features/business/queries';
import { useToday } from '@/features/common/hooks';
import { moneyFor } from '@/features/documents/view';
import { dotted } from '@/lib/common/format';
import { taxWord } from '@/lib/documents/pdf/money';

import { documentRow } from './documentRow';
import { useOpenDocument } from './useDocumentActions';

interface Props {
  view: DocumentView;
}

/** A quote's invoices and what is left to bill, and a document's correction. */
export function LinkedDocuments({ view }: Props): ReactElement {
  const { document, correction, liveInvoices } = view;
  return (
    <>
      {correction && (
        <DocumentLinks
          title={correction.status === 'draft' ? 'Correction, not sent yet' : 'Replaced by'}
          documents={[correction]}
        />
      )}
      {document.status === 'accepted' && <LeftToBill view={view} />}
      {document.status === 'accepted' && <DocumentLinks title="Invoices" documents={liveInvoices} />}
    </>
  );
}

export function DocumentLinks({
  title,
  documents,
}: {
  title: string;
  documents: Document[];
}): ReactElement | null {
  const shown = { money: useMoney(), today: useToday() };
  const open = useOpenDocument();
  if (documents.length === 0) return null;
  return (
    <Section title={title}>
      <Group>
        {documents.map((linked) => (
          <Row key={linked.id} grouped {...documentRow(linked, shown)} onPress={() => open(linked.id)} />
        ))}
      </Group>
    </Section>
  );
}

function LeftToBill({ view }: Props): ReactElement {
  const { subtotalMinor, vatRegistered } = view.document;
  const money = moneyFor(view);
  const left = leftToBill(view.document, view.liveInvoices);
  const billed = subtotalMinor - left;
  return (
    <Card>
      <SumLine total label="Left to bill" value={money(left)} />
      <Meter label="Invoiced so far" share={subtotalMinor === 0 ? 0 : billed / subtotalMinor} />
      <Text variant="small" tone="quiet">
        {dotted(
          `${money(billed)} of ${money(subtotalMinor)} invoiced`,
          vatRegistered && `before ${taxWord(partiesOf(view).currency)}`,
        )}
      </Text>
    </Card>
  );
}
