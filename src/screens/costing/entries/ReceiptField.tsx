import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { RecordField } from '@/components/form/RecordField';
import type { Id } from '@/domain/common/types';
import type { Receipt, ReceiptSummary } from '@/domain/receipts/types';
import { useMoney } from '@/features/business/queries';
import type { MaterialForm } from '@/features/costing/forms';
import { useReceiptQuery } from '@/features/receipts/queries';
import { dotted } from '@/lib/common/format';
import { receiptTitle } from '@/lib/receipts/names';
import { useReceiptChoices } from '@/screens/receipts/useReceiptChoices';

interface Props {
  control: Control<MaterialForm, unknown, unknown>;
  jobId: Id;
  onChosen: (receipt: ReceiptSummary) => void;
}

function whereItCounts(receipt: Receipt | undefined, jobId: Id): string {
  if (receipt === undefined) return 'If you have saved its receipt, link it so that the cost counts once.';
  if (receipt.jobId === null)
    return 'That receipt has no job, so the cost counts here, through this material.';
  return receipt.jobId === jobId
    ? 'The cost counts once, through that receipt.'
    : 'That receipt is on another job, so the cost counts there and not here.';
}

export function ReceiptField({ control, jobId, onChosen }: Props): ReactElement {
  const money = useMoney();
  const { field, fieldState } = useController({ control, name: 'receiptId' });
  const receipt = useReceiptQuery(field.value ?? skipToken).currentData;
  return (
    <RecordField
      {...useReceiptChoices()}
      label="Receipt"
      value={receipt ? dotted(receiptTitle(receipt), money(receipt.totalMinor)) : null}
      hint={whereItCounts(receipt, jobId)}
      error={fieldState.error?.message}
      none={{ label: 'No receipt', onPress: () => field.onChange(null) }}
      onChoose={(chosen) => {
        field.onChange(chosen.id);
        onChosen(chosen);
      }}
    />
  );
}
