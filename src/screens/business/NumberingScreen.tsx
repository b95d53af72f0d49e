import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useFeedback } from '@/components/feedback/context';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { Pair } from '@/components/Pair';
import { documentNumber } from '@/domain/business/rules';
import type { Numbering } from '@/domain/business/types';
import { saveNumbering } from '@/features/business/actions';
import { numberingForm, numberingSchema } from '@/features/business/forms';
import { useBusiness } from '@/features/business/queries';
import { useAction } from '@/features/common/hooks';
import { useSchemaForm } from '@/features/common/useSchemaForm';
import type { RouteProps } from '@/navigation/types';

const PREFIX = { autoCapitalize: 'characters', autoCorrect: false } as const;
const COUNTER = { inputMode: 'numeric', selectTextOnFocus: true } as const;

export function NumberingScreen({ navigation, route }: RouteProps<'Numbering'>): ReactElement {
  const afterRestore = route.params?.afterRestore ?? false;
  const form = useSchemaForm(numberingSchema, numberingForm(useBusiness()));
  const { control } = form;
  const { data: next } = numberingSchema.safeParse(useWatch({ control }));
  const save = useAction(saveNumbering);
  const { toast } = useFeedback();

  async function finish(numbering: Numbering): Promise<void> {
    await save(numbering);
    toast('Numbering saved');
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Numbering"
      form={form}
      onSave={finish}
      saveLabel={afterRestore ? 'Confirm numbers' : 'Save'}
    >
      {afterRestore && (
        <Notice tone="warning">
          Did you send any quotes or invoices after this backup was made? If so, raise the next numbers so
          that none is used twice.
        </Notice>
      )}
      <Pair>
        <TextField control={control} name="quotePrefix" label="Quote prefix" {...PREFIX} />
        <TextField control={control} name="nextQuoteNo" label="Next quote number" {...COUNTER} />
      </Pair>
      <Pair>
        <TextField control={control} name="invoicePrefix" label="Invoice prefix" {...PREFIX} />
        <TextField control={control} name="nextInvoiceNo" label="Next invoice number" {...COUNTER} />
      </Pair>
      {next && (
        <Notice>
          {`Your next quote is ${documentNumber(next.quotePrefix, next.nextQuoteNo)} and your next invoice is ${documentNumber(next.invoicePrefix, next.nextInvoiceNo)}. A number can be raised, but never lowered.`}
        </Notice>
      )}
    </FormScreen>
  );
}
