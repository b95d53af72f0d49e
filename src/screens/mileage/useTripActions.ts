import { useFeedback } from '@/components/feedback/context';
import type { Id } from '@/domain/common/types';
import { useAction } from '@/features/common/hooks';
import { deleteTrip, repeatTripToday, restoreTrip } from '@/features/mileage/actions';

/** Each is done at once, and offers an undo. */
export function useTripActions(): Record<'repeat' | 'remove', (id: Id) => Promise<void>> {
  const { toast } = useFeedback();
  const repeat = useAction(repeatTripToday);
  const remove = useAction(deleteTrip);
  const restore = useAction(restoreTrip);

  return {
    async repeat(id) {
      const added = await repeat(id);
      toast({ message: 'Trip added for today', action: { label: 'Undo', onPress: () => remove(added.id) } });
    },
    async remove(id) {
      const deleted = await remove(id);
      toast({ message: 'Trip deleted', action: { label: 'Undo', onPress: () => restore(deleted) } });
    },
  };
}
