import type { TripDetails } from '@/domain/mileage/types';
import { saveTrip } from '@/features/mileage/actions';
import type { Services } from '@/store/services';

/** Ten miles in a van today, unless told otherwise. */
export function addTrip(services: Services, details: Partial<TripDetails> = {}) {
  return saveTrip(services, services.newId(), {
    jobId: null,
    date: services.clock.today(),
    fromText: 'Yard',
    toText: 'Site',
    purpose: '',
    distance: '10',
    unit: 'mi',
    vehicle: 'carVan',
    returnTrip: false,
    ...details,
  });
}
