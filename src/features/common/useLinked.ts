import { skipToken, type SkipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Id } from '@/domain/common/types';

import { useServices } from './hooks';

interface Linked<Row> {
  chosen: Row | undefined;
  /** An id for the form that adds a record. If a record is saved under it, `onAdded` gets that record. */
  expectNew: () => Id;
}

/** For a field that links to a record, and can add one on another screen. */
export function useLinked<Row>(
  useRecord: (id: Id | SkipToken) => { currentData?: Row },
  chosenId: Id | null,
  onAdded: (row: Row) => void,
): Linked<Row> {
  const { newId } = useServices();
  const [expectedId, setExpectedId] = useState<Id | null>(null);
  const added = useRecord(expectedId ?? skipToken).currentData;
  const hasArrived = added !== undefined;
  const arrive = useEffectEvent(() => added && onAdded(added));
  useEffect(() => {
    if (hasArrived) arrive();
  }, [hasArrived]);

  return {
    chosen: useRecord(chosenId ?? skipToken).currentData,
    expectNew() {
      const id = newId();
      setExpectedId(id);
      return id;
    },
  };
}
