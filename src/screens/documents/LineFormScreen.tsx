import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { Button } from '@/components/Button';
import { optionsFrom } from '@/components/Chips';
import { useFeedback } from '@/components/feedback/context';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { AmountField, NumberField } from '@/components/form/NumberField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { Fill, Inline } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Pair } from '@/components/Pair';
import { Text } from '@/components/Text';
import { Refusal } from '@/domain/common/refusal';
import { readAmount, readQuantity } from '@/domain/common/typed';
import type { Currency, Id } from '@/domain/common/types';
import { lineAmount } from '@/domain/documents/totals';
import type { DocumentView, LineEntry, TypedLine } from '@/domain/documents/types';
import { useAction, useRecordId } from '@/features/common/hooks';
import { useSchemaForm } from '@/features/common/useSchemaForm';
import { lineForm, lineSchema } from '@/features/documents/forms';
import { keepUnfinishedLine, saveLine } from '@/features/documents/lines';
import { useAutosave } from '@/features/documents/useAutosave';
import { formatMoney } from '@/lib/common/format';
import { LINE_KIND_LABELS } from '@/lib/common/labels';
import { taxWord } from '@/lib/documents/pdf/money';

import { LineSuggestions } from './LineSuggestions';
import { UnitField } from './UnitField';
import { withDocument, type DocumentProps } from './withDocument';

const KINDS = optionsFrom(LINE_KIND_LABELS);

export const LineFormScreen = withDocument<'LineForm'>('Line', LineForms);

function LineForms({ view, route, navigation }: DocumentProps<'LineForm'>): ReactElement {
  const [added, setAdded] = useState(0);
  const unfinished = view.document.choices?.unfinishedLine;
  const unfinishedNewId = view.lines.some(({ id }) => id === unfinished?.id) ? undefined : unfinished?.id;
  return (
    <LineFields
      key={added}
      view={view}
      lineId={added === 0 ? (route.params.lineId ?? unfinishedNewId) : undefined}
      onSaved={navigation.goBack}
      onAddAnother={() => setAdded(added + 1)}
    />
  );
}

/** What the form opens with: a line that was being typed, a saved one, or a blank like the last. */
function startOf(
  { document, lines, business }: DocumentView,
  id: Id,
): { typed: TypedLine; resumed: boolean; isNew: boolean } {
  const unfinished = document.choices?.unfinishedLine;
  const saved = lines.find((line) => line.id === id);
  const kind = lines[lines.length - 1]?.kind ?? 'labour';
  const blank = { description: '', qty: '1', unit: '', price: '', kind, taxable: true };
  const resumed = unfinished?.id === id;
  const typed = resumed ? unfinished.typed : saved ? lineForm(saved, business.currency) : blank;
  return { typed, resumed, isNew: saved === undefined };
}

interface Props {
  view: DocumentView;
  lineId?: Id;
  onSaved: () => void;
  onAddAnother: () => void;
}

function LineFields({ view, lineId, onSaved, onAddAnother }: Props): ReactElement {
  const { document } = view;
  const { currency } = view.business;
  const id = useRecordId(lineId);
  const [{ typed, resumed, isNew }] = useState(() => startOf(view, id));
  const form = useSchemaForm(lineSchema(currency), typed);
  const { control } = form;
  const { toast } = useFeedback();
  const save = useAction(saveLine);
  const keep = useAction(keepUnfinishedLine);
  const problem = useAutosave(form, (sofar) => keep(document.id, id, sofar));

  async function finish(entry: LineEntry): Promise<void> {
    await save(document.id, id, entry);
    onSaved();
  }

  const addAnother = form.handleSubmit(async (entry) => {
    await save(document.id, id, entry);
    toast(`Line ${view.lines.length + 1} added`);
    onAddAnother();
  });

  function fillFrom(line: LineEntry): void {
    const { qty, ...suggested } = lineForm(line, currency);
    form.reset({ ...form.getValues(), ...suggested }, { keepDefaultValues: true });
    form.setFocus('qty');
  }

  const summary = (
    <Inline>
      <Fill>
        <LineTotal control={control} currency={currency} />
      </Fill>
      {isNew && <Button look="plain" label="Save and add another" onPress={() => addAnother()} />}
    </Inline>
  );
  return (
    <FormScreen
      title={isNew ? 'New line' : 'Edit line'}
      form={form}
      onSave={finish}
      saveLabel="Save line"
      unsaved={resumed}
      summary={summary}
    >
      {problem !== null && <Notice tone="danger">{problem}</Notice>}
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="Such as Lay patio"
        multiline
        autoFocus={isNew}
      />
      {isNew && <LineSuggestions control={control} onChoose={fillFrom} />}
      <Pair>
        <NumberField control={control} name="qty" label="Quantity" read={readQuantity} />
        <AmountField control={control} name="price" label="Unit price" currency={currency} />
      </Pair>
      <UnitField control={control} />
      <ChoiceField
        control={control}
        name="kind"
        label="Kind"
        options={KINDS}
        hint={document.cisRate === null ? undefined : 'CIS comes off labour only.'}
      />
      {document.vatRegistered && (
        <SwitchField
          control={control}
          name="taxable"
          label={`Charge ${taxWord(currency)} at ${document.taxRate}%`}
        />
      )}
    </FormScreen>
  );
}

function totalOf(qty: string, price: string, currency: Currency): string {
  const [quantity, each] = [readQuantity(qty), readAmount(price, currency)];
  if (!quantity.ok || !each.ok) return '—';
  try {
    return formatMoney(lineAmount({ qty: quantity.value, unitPriceMinor: each.value }), currency);
  } catch (error) {
    if (error instanceof Refusal) return 'Too large';
    throw error;
  }
}

function LineTotal({
  control,
  currency,
}: {
  control: Control<TypedLine, unknown, LineEntry>;
  currency: Currency;
}): ReactElement {
  const [qty, price] = useWatch({ control, name: ['qty', 'price'] });
  const total = totalOf(qty, price, currency);
  return (
    <Inline accessible role="group" aria-label={`Line total: ${total}`}>
      <Text variant="heading" figures>
        {total}
      </Text>
    </Inline>
  );
}
