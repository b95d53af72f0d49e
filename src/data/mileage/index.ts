import type { Database } from '@/data/common/sql';

import { MeasureRepo } from './MeasureRepo';
import { RatesRepo } from './RatesRepo';
import { TripsRepo } from './TripsRepo';
import { TripTotalsRepo } from './TripTotalsRepo';

export interface MileageRepos {
  trips: TripsRepo;
  tripTotals: TripTotalsRepo;
  mileageRates: RatesRepo;
  measure: MeasureRepo;
}

export function mileageRepos(db: Database): MileageRepos {
  return {
    trips: new TripsRepo(db),
    tripTotals: new TripTotalsRepo(db),
    mileageRates: new RatesRepo(db),
    measure: new MeasureRepo(db),
  };
}
