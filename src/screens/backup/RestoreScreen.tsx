import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useFeedback } from '@/components/feedback/context';
import { SumLine } from '@/components/Figures';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { Loaded } from '@/components/states/Loaded';
import { failureOf } from '@/domain/common/refusal';
import type { Archive } from '@/features/backup/archive';
import { useHoldingsQuery } from '@/features/backup/queries';
import { chooseBackup, restore } from '@/features/backup/restore';
import { useAction } from '@/features/common/hooks';
import { formatDay, formatNumber } from '@/lib/common/format';
import type { RouteProps } from '@/navigation/types';

import { HoldingsCard } from './HoldingsCard';

export function RestoreScreen({ navigation }: RouteProps<'Restore'>): ReactElement {
  const { ask, toast, withProgress } = useFeedback();
  const onThisPhone = useHoldingsQuery();
  const choose = useAction(chooseBackup);
  const restoreFrom = useAction(restore);
  const [archive, setArchive] = useState<Archive | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  useEffect(() => () => void archive?.close().catch(console.error), [archive]);

  /** The cause stays on the screen, as it may take some reading. */
  async function attempt(step: () => Promise<void>): Promise<void> {
    setProblem(null);
    await step().catch((error: unknown) => setProblem(failureOf(error).message));
  }

  const chooseFile = (): Promise<void> => attempt(async () => setArchive((await choose()) ?? archive));

  async function replaceEverything(chosen: Archive): Promise<void> {
    const question = {
      title: 'Replace everything on this phone?',
      message: 'Anything that is not in this backup will be lost.',
    };
    if (onThisPhone.data !== null && !(await ask({ ...question, yes: 'Replace', danger: true }))) return;
    if ((await withProgress('Restoring', (progress) => restoreFrom(chosen, progress))) === null) return;
    toast('Backup restored');
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'Numbering', params: { afterRestore: true } }],
    });
  }

  const footer = (
    <>
      {problem !== null && <Notice tone="danger">{problem}</Notice>}
      {archive && (
        <Button label="Restore this backup" onPress={() => attempt(() => replaceEverything(archive))} />
      )}
      <Button
        look={archive ? 'plain' : 'filled'}
        label={archive ? 'Choose another file' : 'Choose backup file'}
        onPress={chooseFile}
      />
    </>
  );
  return (
    <Screen title="Restore" footer={footer}>
      {archive ? (
        <>
          <HoldingsCard title="This backup holds" holdings={archive.manifest.holdings}>
            <SumLine label="Photos and logos" value={formatNumber(archive.manifest.files.length)} />
            <SumLine total label="Made on" value={formatDay(archive.manifest.madeOn)} />
          </HoldingsCard>
          <Loaded query={onThisPhone}>
            {(holdings) =>
              holdings ? (
                <HoldingsCard title="It will replace" holdings={holdings} />
              ) : (
                <Notice>There is nothing on this phone to replace.</Notice>
              )
            }
          </Loaded>
        </>
      ) : (
        <EmptyState
          icon={ArchiveRestore}
          title="Bring your records back"
          message="Choose a backup file. You will see what it holds before anything changes."
        />
      )}
    </Screen>
  );
}
