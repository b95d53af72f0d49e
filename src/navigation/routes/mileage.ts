import type { GpsOutcome } from '@/features/mileage/tracking';
import type { ScreensFor } from '@/navigation/types';
import { TripFormScreen } from '@/screens/mileage/TripFormScreen';
import { MileageRatesScreen } from '@/screens/mileage/MileageRatesScreen';

export type MileageRoutes = {
  TripForm: { tripId?: string; jobId?: string; gps?: GpsOutcome } | undefined;
  MileageRates: { year: number } | undefined;
};

export const mileageScreens: ScreensFor<MileageRoutes> = {
  TripForm: TripFormScreen,
  MileageRates: MileageRatesScreen,
};
