import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useFeedback } from '@/components/feedback/context';
import { failureOf, refuseIf } from '@/domain/common/refusal';
import { whyNotIssue } from '@/domain/documents/allowed';
import { hasStaleDate } from '@/domain/documents/drafts';
import { needsCisAnswer } from '@/domain/documents/draftTax';
import type { DocumentView } from '@/domain/documents/types';
import { useAction, useToday } from '@/features/common/hooks';
import { dateToday, setClientTax } from '@/features/documents/drafts';
import { issueDocument } from '@/features/documents/issuing';
import { sendDocument } from '@/features/documents/sending';
import { moneyFor } from '@/features/documents/view';
import { formatDay } from '@/lib/common/format';

import { DROP_UNFINISHED_LINE } from './useLineEditor';

export const CIS_EXPLAINED =
  'A contractor keeps back part of your labour and pays it to HMRC for you, but a homeowner never does.';

/** Send and Mark sent, with the questions that come first. */
export function useIssuing(view: DocumentView): Record<'send' | 'markSent', () => Promise<void>> {
  const { document, client } = view;
  const { ask, toast } = useFeedback();
  const today = useToday();
  const setTax = useAction(setClientTax);
  const redate = useAction(dateToday);
  const issue = useAction(issueDocument);
  const send = useAction(sendDocument);

  async function askAboutCis(): Promise<void> {
    const title = `Does ${client.name} deduct CIS?`;
    const deductsCis = await ask({ title, message: CIS_EXPLAINED, yes: 'Yes', no: 'No' });
    if (deductsCis !== null) await setTax(document.id, { deductsCis });
  }

  const unanswered = useIsFocused() && needsCisAnswer(view);
  const askOnOpening = useEffectEvent(() =>
    askAboutCis().catch((error: unknown) => toast({ message: failureOf(error).message, failed: true })),
  );
  useEffect(() => {
    if (unanswered) void askOnOpening();
  }, [unanswered]);

  async function isReady(): Promise<boolean> {
    if (needsCisAnswer(view)) {
      // The answer may change the total, which the builder should see before it goes.
      await askAboutCis();
      return false;
    }
    if (document.status === 'draft') refuseIf(whyNotIssue(view, moneyFor(view)));
    if (document.choices?.unfinishedLine && !(await ask(DROP_UNFINISHED_LINE))) return false;
    if (!hasStaleDate(document, today)) return true;
    const answer = await ask({
      title: 'Date it today?',
      message: `This ${document.type} is dated ${formatDay(document.issueDate)}, when you started it.`,
      yes: 'Use today',
      no: 'Keep the date',
      onYes: () => redate(document.id),
    });
    return answer !== null;
  }

  return {
    async send() {
      if (await isReady()) await send(document.id);
    },
    async markSent() {
      if (await isReady()) toast(`${await issue(document.id)} marked as sent`);
    },
  };
}
