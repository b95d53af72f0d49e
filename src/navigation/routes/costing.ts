import type { ScreensFor } from '@/navigation/types';
import { JobScreen } from '@/screens/costing/JobScreen';
import { PullCostsScreen } from '@/screens/costing/PullCostsScreen';

export type CostingRoutes = {
  Job: { jobId: string };
  PullCosts: { documentId: string };
};

export const costingScreens: ScreensFor<CostingRoutes> = {
  Job: JobScreen,
  PullCosts: PullCostsScreen,
};
