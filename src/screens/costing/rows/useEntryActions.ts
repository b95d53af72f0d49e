import { useFeedback, type Task } from '@/components/feedback/context';
import type { Id } from '@/domain/common/types';
import { useAction } from '@/features/common/hooks';
import * as entries from '@/features/costing/entries';

type EntryActions = Record<
  'repeatDay' | 'repeatLabour' | 'deleteLabour' | 'deleteMaterial',
  (id: Id) => Promise<void>
>;

/** What can be done to labour and materials without a form. Each can be undone from its toast. */
export function useEntryActions(): EntryActions {
  const { toast } = useFeedback();
  const repeatLastDay = useAction(entries.repeatLastDay);
  const repeatLabour = useAction(entries.repeatLabour);
  const takeBackLabour = useAction(entries.takeBackLabour);
  const deleteLabour = useAction(entries.deleteLabour);
  const restoreLabour = useAction(entries.restoreLabour);
  const deleteMaterial = useAction(entries.deleteMaterial);
  const restoreMaterial = useAction(entries.restoreMaterial);

  const done = (message: string, undo: Task): void =>
    toast({ message, action: { label: 'Undo', onPress: undo } });
  const added = (ids: Id[]): void => done('Added for today', () => takeBackLabour(ids));

  return {
    repeatDay: async (jobId) => added(await repeatLastDay(jobId)),
    repeatLabour: async (id) => added(await repeatLabour(id)),
    async deleteLabour(id) {
      const deleted = await deleteLabour(id);
      done('Labour deleted', () => restoreLabour(deleted));
    },
    async deleteMaterial(id) {
      const deleted = await deleteMaterial(id);
      done('Material deleted', () => restoreMaterial(deleted));
    },
  };
}
