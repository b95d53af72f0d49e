import type { ScreensFor } from '@/navigation/types';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { RestoreScreen } from '@/screens/backup/RestoreScreen';
import { ChangeCurrencyScreen } from '@/screens/backup/ChangeCurrencyScreen';

export type BackupRoutes = {
  Backup: undefined;
  Restore: undefined;
  ChangeCurrency: undefined;
};

export const backupScreens: ScreensFor<BackupRoutes> = {
  Backup: BackupScreen,
  Restore: RestoreScreen,
  ChangeCurrency: ChangeCurrencyScreen,
};
