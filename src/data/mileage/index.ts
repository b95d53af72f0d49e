import type { Database } from '@/data/common/sql';

import { TripsRepo } from './TripsRepo';

export interface MileageRepos {
  trips: TripsRepo;
}

export function mileageRepos(db: Database): MileageRepos {
  return { trips: new TripsRepo(db) };
}
