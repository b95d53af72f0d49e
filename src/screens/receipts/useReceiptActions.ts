import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';

import { useFeedback } from '@/components/feedback/context';
import type { RowProps } from '@/components/list/Row';
import type { Id } from '@/domain/common/types';
import { useAction } from '@/features/common/hooks';
import { deleteReceipt, undoDelete } from '@/features/receipts/actions';
import { discardPhoto } from '@/features/receipts/storedPhotos';
import { receiptNoun } from '@/lib/receipts/names';
import type { Navigation } from '@/navigation/types';

/** Deletes at once and offers Undo. The photo's file goes when the offer does. */
export function useDeleteReceipt(): (id: Id) => Promise<void> {
  const { toast } = useFeedback();
  const remove = useAction(deleteReceipt);
  const undo = useAction(undoDelete);
  const discard = useAction(discardPhoto);

  return async (id) => {
    const deleted = await remove(id);
    const { imageUri } = deleted.receipt;
    toast({
      message: `${receiptNoun(imageUri !== null)} deleted`,
      action: { label: 'Undo', onPress: () => undo(deleted) },
      onGone: () => void discard(imageUri),
    });
  };
}

/** What a receipt's row does, to spread on it beside `receiptRow`. */
export function useReceiptActions(): (id: Id) => Required<Pick<RowProps, 'onPress' | 'actions'>> {
  const navigation = useNavigation<Navigation>();
  const remove = useDeleteReceipt();

  return (receiptId) => {
    const edit = (): void => navigation.navigate('ReceiptForm', { receiptId });
    return {
      onPress: edit,
      actions: [
        { label: 'Edit', icon: Pencil, onPress: edit },
        { label: 'Delete', icon: Trash, danger: true, onPress: () => remove(receiptId) },
      ],
    };
  };
}
