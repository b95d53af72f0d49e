import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { ChooserBox, FieldFrame } from './Field';
import { SearchSheet, type Choices } from './SearchSheet';

interface Props<Choice> extends Choices<Choice> {
  label: string;
  hint?: string;
  error?: string;
  /** The chosen record's name. */
  value: string | null;
}

/** A field that links to another record, chosen in a searchable sheet. */
export function RecordField<Choice extends { id: string }>({
  label,
  hint,
  error,
  value,
  ...choices
}: Props<Choice>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChooserBox
        label={label}
        value={value}
        placeholder={choices.none?.label}
        icon={ChevronDown}
        invalid={error !== undefined}
        onPress={() => setOpen(true)}
      />
      <SearchSheet {...choices} title={label} visible={open} onClose={() => setOpen(false)} />
    </FieldFrame>
  );
}
