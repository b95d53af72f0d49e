import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { SumLine } from '@/components/Figures';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { AmountField, NumberField } from '@/components/form/NumberField';
import { Text } from '@/components/Text';
import { readPercent } from '@/domain/common/typed';
import { whyNotStage } from '@/domain/documents/allowed';
import { stageAmount, stagesOf, unclaimed, type Stage } from '@/domain/documents/stages';
import { useMoney } from '@/features/business/queries';
import { useAction, useRecordId } from '@/features/common/hooks';
import { useSchemaForm } from '@/features/common/useSchemaForm';
import { convertQuote } from '@/features/documents/copies';
import { stageSchema, type StageForm } from '@/features/documents/forms';
import { taxWord } from '@/lib/documents/pdf/money';

import { percentOptions } from './percentOptions';
import { withDocument, type DocumentProps } from './withDocument';

const USUAL_SHARES = percentOptions(['10', '20', '25', '30', '50']);

export const ConvertQuoteScreen = withDocument<'ConvertQuote'>('Convert to invoice', StageFields);

function StageFields({ view, navigation }: DocumentProps<'ConvertQuote'>): ReactElement {
  // Held, so that the figures keep still while the new invoice opens.
  const [quote] = useState(view);
  const { currency, vatRegistered } = quote.business;
  const { id, number, subtotalMinor } = quote.document;
  const invoiceId = useRecordId();
  const money = useMoney();
  const convert = useAction(convertQuote);
  const form = useSchemaForm<StageForm, Stage>(({ kind }) => stageSchema(kind, currency), {
    kind: 'rest',
    percent: '',
    amount: '',
  });
  const { control } = form;
  const [kind, percent, amount] = useWatch({ control, name: ['kind', 'percent', 'amount'] });
  const stage = stageSchema(kind, currency).safeParse({ kind, percent, amount }).data;
  const billing = stage && whyNotStage(quote, stage, money) === null ? stageAmount(quote, stage) : null;
  const left = unclaimed(quote);
  const beforeTax = vatRegistered ? ` before ${taxWord(currency)}` : '';
  const isFirst = stagesOf(quote).length === 0;

  async function finish(chosen: Stage): Promise<void> {
    navigation.replace('Document', { documentId: await convert(id, chosen, invoiceId) });
  }

  return (
    <FormScreen title="Convert to invoice" form={form} onSave={finish} saveLabel="Create invoice">
      <ChoiceField
        control={control}
        name="kind"
        label="How much to invoice"
        options={[
          { value: 'rest', label: isFirst ? 'Whole quote' : 'The rest' },
          { value: 'percent', label: 'Percentage' },
          { value: 'amount', label: 'Amount' },
        ]}
        hint={kind === 'rest' ? 'For a deposit or a stage, choose a percentage or an amount.' : undefined}
        onChosen={() => form.clearErrors()}
      />
      {kind === 'percent' && (
        <>
          <NumberField
            control={control}
            name="percent"
            label="Percentage of the quote"
            suffix="%"
            read={readPercent}
          />
          <Chips
            label="Usual percentages"
            options={USUAL_SHARES}
            value={percent}
            onChange={(share) => form.setValue('percent', share, { shouldValidate: true })}
          />
        </>
      )}
      {kind === 'amount' && (
        <AmountField
          control={control}
          name="amount"
          label={`Amount to invoice${beforeTax}`}
          currency={currency}
          autoFocus
        />
      )}
      <Card>
        <SumLine label={`Quote ${number}`} value={money(subtotalMinor)} />
        {!isFirst && <SumLine label="On other invoices" value={money(subtotalMinor - left)} />}
        <SumLine total label="This invoice" value={billing === null ? '—' : money(billing)} />
        <SumLine label="Left to bill after it" value={money(left - (billing ?? 0))} />
        {vatRegistered && (
          <Text variant="small" tone="quiet">
            All{beforeTax}.
          </Text>
        )}
      </Card>
    </FormScreen>
  );
}
