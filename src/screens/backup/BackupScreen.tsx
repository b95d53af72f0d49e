import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useFeedback } from '@/components/feedback/context';
import { SumLine } from '@/components/Figures';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states/Loaded';
import { Text } from '@/components/Text';
import { makeBackup, shareBackup } from '@/features/backup/backUp';
import { useBackupAgeQuery, useHoldingsQuery } from '@/features/backup/queries';
import { useAction, useReadAgain } from '@/features/common/hooks';
import { formatDay } from '@/lib/common/format';

import { HoldingsCard } from './HoldingsCard';

export function BackupScreen(): ReactElement {
  const { withProgress } = useFeedback();
  const age = useBackupAgeQuery().data;
  const make = useAction(makeBackup);
  const share = useAction(shareBackup);
  const readAgain = useReadAgain();

  async function backUp(): Promise<void> {
    const path = await withProgress('Backing up', make);
    if (path === null) return;
    await share(path);
    readAgain();
  }

  return (
    <Screen title="Back up" footer={<Button icon={HardDriveDownload} label="Back up now" onPress={backUp} />}>
      <Text tone="quiet">
        This makes one file with every record, photo and your logo. Save it somewhere off this phone, such as
        your cloud drive.
      </Text>
      <Loaded query={useHoldingsQuery()}>
        {(holdings) =>
          holdings && (
            <HoldingsCard title="On this phone" holdings={holdings}>
              {age && (
                <SumLine
                  total
                  label="Last backup"
                  value={age.lastBackupOn ? formatDay(age.lastBackupOn) : 'Never'}
                />
              )}
            </HoldingsCard>
          )
        }
      </Loaded>
      <Notice>The file has no password. Anyone who has it can read your records.</Notice>
    </Screen>
  );
}
