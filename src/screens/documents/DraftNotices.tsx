import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { whyNotIssue } from '@/domain/documents/allowed';
import { taxHasChangedSinceOriginal } from '@/domain/documents/draftTax';
import { isLive } from '@/domain/documents/status';
import type { DocumentView } from '@/domain/documents/types';
import { useAction } from '@/features/common/hooks';
import { takeTodaysTax } from '@/features/documents/drafts';
import { moneyFor } from '@/features/documents/view';
import type { Navigation } from '@/navigation/types';

import type { EditLine } from './useLineEditor';

/** What the builder should know before a draft goes, since it cannot be changed afterwards. */
export function DraftNotices({
  view,
  onResumeLine,
}: {
  view: DocumentView;
  onResumeLine: EditLine;
}): ReactElement {
  const { document, original, business, client, job, lines } = view;
  const navigation = useNavigation<Navigation>();
  const takeTodays = useAction(takeTodaysTax);
  const money = moneyFor(view);
  const unfinished = document.choices?.unfinishedLine;
  const obstacle = lines.length > 0 ? whyNotIssue(view, money) : null;
  const missing = [business.address === '' && 'address', business.bankDetails === '' && 'bank details']
    .filter(Boolean)
    .join(' and ');

  return (
    <>
      {unfinished && (
        <Notice tone="warning" action={{ label: 'Carry on', onPress: () => onResumeLine(unfinished.id) }}>
          You were part-way through a line. What you typed has been kept.
        </Notice>
      )}
      {obstacle !== null && <Notice tone="warning">{obstacle}</Notice>}
      {original !== null && isLive(original) && (
        <Notice>
          {`Sending this voids ${original.number} and takes its place${
            original.paidMinor > 0 ? `, with the ${money(original.paidMinor)} already paid` : ''
          }.`}
        </Notice>
      )}
      {taxHasChangedSinceOriginal(view) && (
        <Notice action={{ label: "Use today's settings", onPress: () => takeTodays(document.id) }}>
          {`Your tax settings have changed since ${original?.number}. This keeps the ones it had.`}
        </Notice>
      )}
      {document.type === 'invoice' && missing !== '' && (
        <Notice action={{ label: 'Add to profile', onPress: () => navigation.navigate('Profile') }}>
          {`An invoice should show your ${missing}.`}
        </Notice>
      )}
      {document.type === 'invoice' && client.address === '' && job.siteAddress === '' && (
        <Notice
          action={{
            label: 'Add address',
            onPress: () => navigation.navigate('ClientForm', { clientId: client.id }),
          }}
        >
          An invoice should show your client’s address.
        </Notice>
      )}
    </>
  );
}
