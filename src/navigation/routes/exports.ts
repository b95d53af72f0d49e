import type { ScreensFor } from '@/navigation/types';
import { ExportsScreen } from '@/screens/exports/ExportsScreen';

export type ExportRoutes = {
  Exports: undefined;
};

export const exportScreens: ScreensFor<ExportRoutes> = {
  Exports: ExportsScreen,
};
