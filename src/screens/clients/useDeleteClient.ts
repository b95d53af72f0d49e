import { useFeedback } from '@/components/feedback/context';
import type { Client } from '@/domain/clients/types';
import { deleteClient, whyKeepClient } from '@/features/clients/actions';
import { useAction } from '@/features/common/hooks';

/** Asks first, or says why the client has to stay. Resolves to whether they were deleted. */
export function useDeleteClient(): (client: Client) => Promise<boolean> {
  const { ask, toast } = useFeedback();
  const whyKeep = useAction(whyKeepClient);
  const remove = useAction(deleteClient);

  return async ({ id, name }) => {
    const reason = await whyKeep(id);
    if (reason !== null) {
      await ask({ title: 'This client cannot be deleted', message: reason, yes: 'OK', no: null });
      return false;
    }
    const deleted = await ask({
      title: `Delete ${name}?`,
      yes: 'Delete',
      danger: true,
      onYes: () => remove(id),
    });
    if (deleted) toast('Client deleted');
    return deleted === true;
  };
}
