import type { DocumentFilter } from '@/domain/documents/types';
import type { ScreensFor } from '@/navigation/types';
import { DocumentsScreen } from '@/screens/overview/DocumentsScreen';

export type OverviewRoutes = {
  Documents: { filter?: DocumentFilter } | undefined;
};

export const overviewScreens: ScreensFor<OverviewRoutes> = {
  Documents: DocumentsScreen,
};
