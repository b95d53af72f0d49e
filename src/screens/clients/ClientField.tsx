import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FieldProps } from '@/components/form/Field';
import { RecordField } from '@/components/form/RecordField';
import type { Client } from '@/domain/clients/types';
import type { Id } from '@/domain/common/types';
import { useClientQuery, useClientsInfiniteQuery } from '@/features/clients/queries';
import { useLinked } from '@/features/common/useLinked';
import type { Navigation } from '@/navigation/types';

import { clientRow, NO_CLIENTS } from './clientRow';

interface Props<Typed extends FieldValues> extends FieldProps<Typed, Id | null> {
  onChosen?: (client: Client) => void;
}

export function ClientField<Typed extends FieldValues>({
  control,
  name,
  onChosen,
  ...words
}: Props<Typed>): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { field, fieldState } = useController({ control, name });

  function choose(client: Client): void {
    field.onChange(client.id);
    onChosen?.(client);
  }
  const { chosen, expectNew } = useLinked<Client>(useClientQuery, field.value, choose);

  return (
    <RecordField
      {...words}
      value={chosen?.name ?? null}
      error={fieldState.error?.message}
      searchLabel="Search clients"
      useMatches={useClientsInfiniteQuery}
      rowOf={clientRow}
      empty={NO_CLIENTS}
      onChoose={choose}
      onAdd={(typed) => navigation.navigate('ClientForm', { newId: expectNew(), name: typed })}
    />
  );
}
