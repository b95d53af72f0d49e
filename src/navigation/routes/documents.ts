import type { ScreensFor } from '@/navigation/types';
import { DocumentScreen } from '@/screens/documents/DocumentScreen';

export type DocumentRoutes = {
  Document: { documentId: string };
};

export const documentScreens: ScreensFor<DocumentRoutes> = {
  Document: DocumentScreen,
};
