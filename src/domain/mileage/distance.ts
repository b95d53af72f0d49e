import Big from 'big.js';

import { DISTANCE_PLACES, MAX_TRIP_MILES } from '@/domain/common/limits';
import type { Decimal } from '@/domain/common/types';

import type { DistanceUnit, Length, TripDetails } from './types';

export const UNIT_LENGTH: Record<DistanceUnit, Length> = { mi: 1_609_344_000, km: 1_000_000_000 };

export type Journey = Pick<TripDetails, 'distance' | 'unit' | 'returnTrip'>;

export function lengthOf(distance: Decimal, unit: DistanceUnit): Length {
  return new Big(distance).times(UNIT_LENGTH[unit]).toNumber();
}

/** Both ways, for a return trip. */
export function tripLength({ distance, unit, returnTrip }: Journey): Length {
  return lengthOf(distance, unit) * (returnTrip ? 2 : 1);
}

export function distanceIn(unit: DistanceUnit, length: Length, places = DISTANCE_PLACES): Decimal {
  return new Big(length).div(UNIT_LENGTH[unit]).round(places, Big.roundHalfUp).toFixed();
}

/** To a hundredth, which is as fine as GPS can tell. */
export function measuredDistance(metres: number, unit: DistanceUnit): Decimal {
  return distanceIn(unit, metres * 1_000_000, 2);
}

export function whyTooFar(journey: Journey): string | null {
  if (tripLength(journey) <= MAX_TRIP_MILES * UNIT_LENGTH.mi) return null;
  return `A trip can be at most 100,000 miles${journey.returnTrip ? ', there and back' : ''}.`;
}
