import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useFeedback } from '@/components/feedback/context';
import { FormScreen } from '@/components/form/FormScreen';
import type { MileageYear } from '@/features/mileage/queries';
import { formatPeriod } from '@/lib/common/format';

import { YearChips } from './YearChips';

export const RATES_TITLE = 'Mileage rates';

export interface YearProps {
  year: MileageYear;
  onYearChange: (year: number) => void;
}

interface Props<Typed extends FieldValues, Values> extends YearProps {
  form: UseFormReturn<Typed, unknown, Values>;
  onSave: (values: Values) => Promise<void>;
  children: ReactNode;
}

/** One year's form, under the choice of year. */
export function RatesFrame<Typed extends FieldValues, Values>(props: Props<Typed, Values>): ReactElement {
  const { year, onYearChange, form, onSave, children } = props;
  const navigation = useNavigation();
  const { ask, toast } = useFeedback();
  const { isDirty } = useFormState({ control: form.control });
  const name = formatPeriod(year.period);

  async function changeYear(next: number): Promise<void> {
    if (next === year.period.year) return;
    const question = { title: `Leave ${name} without saving?`, yes: 'Leave', no: 'Stay', danger: true };
    if (!isDirty || (await ask(question))) onYearChange(next);
  }

  async function finish(values: Values): Promise<void> {
    await onSave(values);
    toast(`Saved for ${name}`);
    navigation.goBack();
  }

  return (
    <FormScreen title={RATES_TITLE} form={form} onSave={finish}>
      <YearChips year={year} onChange={changeYear} />
      {children}
    </FormScreen>
  );
}
