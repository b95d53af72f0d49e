import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { Id } from '@/domain/common/types';
import { useAction } from '@/features/common/hooks';
import { forgetUnfinishedLine } from '@/features/documents/lines';
import type { Navigation } from '@/navigation/types';

/** Opens a line, or a new one when given no id. */
export type EditLine = (lineId?: Id) => void;

/** Coming back means that the line was saved or given up, so only a killed app leaves one unfinished. */
export function useLineEditor(documentId: Id): EditLine {
  const navigation = useNavigation<Navigation>();
  const forget = useAction(forgetUnfinishedLine);
  const editing = useRef(false);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (editing.current) forget(documentId).catch(console.error);
        editing.current = false;
      }),
    [navigation, forget, documentId],
  );

  return (lineId) => {
    editing.current = true;
    navigation.navigate('LineForm', { documentId, lineId });
  };
}
