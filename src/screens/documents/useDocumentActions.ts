import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import FileText from 'lucide-react-native/icons/file-text';

import { useFeedback, type MenuItem } from '@/components/feedback/context';
import type { Id } from '@/domain/common/types';
import { whyNotEdit } from '@/domain/documents/allowed';
import type { DocumentSummary } from '@/domain/documents/types';
import { useAction } from '@/features/common/hooks';
import { duplicateDocument } from '@/features/documents/copies';
import { deleteDraft, restoreDraft } from '@/features/documents/drafts';
import type { Navigation, Routes } from '@/navigation/types';

/** Goes back to a document that is already open, so that following links cannot pile up screens. */
export function useOpenDocument(): (id: Id) => void {
  const navigation = useNavigation<Navigation>();
  return (documentId) => {
    const { routes } = navigation.getState();
    const at = routes.findIndex(
      ({ name, params }) => name === 'Document' && (params as Routes['Document']).documentId === documentId,
    );
    if (at < 0) navigation.push('Document', { documentId });
    else navigation.pop(routes.length - 1 - at);
  };
}

export function useDeleteDraft(): (id: Id) => Promise<void> {
  const { toast } = useFeedback();
  const remove = useAction(deleteDraft);
  const restore = useAction(restoreDraft);
  return async (id) => {
    const deleted = await remove(id);
    toast({ message: 'Draft deleted', action: { label: 'Undo', onPress: () => restore(deleted) } });
  };
}

/** The swipe and menu actions of a document's row. */
export function useDocumentActions(): (
  summary: Pick<DocumentSummary, 'id' | 'type' | 'status'>,
) => MenuItem[] {
  const duplicate = useAction(duplicateDocument);
  const remove = useDeleteDraft();
  const open = useOpenDocument();

  return (summary) => {
    const { id } = summary;
    const copy = { label: 'Duplicate', icon: Copy, onPress: async () => open(await duplicate(id)) };
    if (whyNotEdit(summary) !== null)
      return [{ label: 'Open', icon: FileText, onPress: () => open(id) }, copy];
    return [
      { label: 'Edit', icon: Pencil, onPress: () => open(id) },
      copy,
      { label: 'Delete', icon: Trash, danger: true, onPress: () => remove(id) },
    ];
  };
}
