import { startYearOf } from '@/domain/common/periods';
import type { Minor } from '@/domain/common/types';
import { priceTrips } from '@/domain/mileage/claims';
import { hmrcTariff } from '@/domain/mileage/rates';
import type { TripDetails } from '@/domain/mileage/types';

type Input = Pick<TripDetails, 'date' | 'distance' | 'unit' | 'vehicle' | 'returnTrip'>;

export function replay({ trips }: { trips: Input[] }): { claimsMinor: Minor[] } {
  const entered = trips.map((trip, entryNo) => ({ ...trip, entryNo, year: startYearOf('tax', trip.date) }));
  const claimsMinor: Minor[] = [];
  for (const year of new Set(entered.map((trip) => trip.year))) {
    const inYear = entered.filter((trip) => trip.year === year);
    for (const { trip, claim } of priceTrips(inYear, hmrcTariff(year))) {
      claimsMinor[trip.entryNo] = claim.claimMinor;
    }
  }
  return { claimsMinor };
}
