import type { Repos } from '@/data/repos';
import { refuseIf } from '@/domain/common/refusal';
import { entryIdsOf, whyLinesAreBilled, whyStageIsBilled } from '@/domain/costing/billing';
import { leftToBill } from '@/domain/documents/status';
import type { DocumentView } from '@/domain/documents/types';
import { moneyFor } from '@/features/documents/view';

/** For issuing: two drafts can hold one row, and only the first to be sent may bill it. */
export async function refuseIfBilledTwice({ billing, lines }: Repos, view: DocumentView): Promise<void> {
  const { document, quote, original, liveInvoices } = view;
  if (document.type !== 'invoice') return;
  refuseIf(whyLinesAreBilled(document, view.lines, await billing.placementsOf(entryIdsOf(view.lines))));

  const billsNoMore = original !== null && document.subtotalMinor <= original.subtotalMinor;
  if (quote === null || billsNoMore) return;
  const quoted = await lines.of([quote.id]);
  const leftMinor = leftToBill(
    quote,
    liveInvoices.filter(({ id }) => id !== document.correctsId),
  );
  const placements = await billing.placementsOf(entryIdsOf(quoted));
  refuseIf(whyStageIsBilled(document, { lines: quoted, leftMinor }, placements, moneyFor(view)));
}
