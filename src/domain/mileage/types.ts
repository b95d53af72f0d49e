import type { Day, Decimal, Id, Minor } from '@/domain/common/types';

export const VEHICLES = ['carVan', 'motorcycle', 'bicycle'] as const;
export type Vehicle = (typeof VEHICLES)[number];
export type DistanceUnit = 'mi' | 'km';

export interface TripDetails {
  jobId: Id | null;
  date: Day;
  fromText: string;
  toText: string;
  purpose: string;
  /** One way, as typed. */
  distance: Decimal;
  unit: DistanceUnit;
  vehicle: Vehicle;
  returnTrip: boolean;
}

/** A stretch of a trip that is claimed at one rate. */
export interface ClaimPart {
  distance: Decimal;
  unit: DistanceUnit;
  /** Whole currency units per mile or kilometre, such as `0.55`. */
  rate: Decimal;
}

export interface Trip extends TripDetails {
  id: Id;
  /** The order of entry, which orders trips within a day. */
  entryNo: number;
  claimMinor: Minor;
  /** Two parts when the trip crosses the band, and none while no rate is set. */
  claimParts: ClaimPart[];
}

/** One position from the phone. */
export interface Fix {
  /** Milliseconds since 1970. */
  time: number;
  latitude: number;
  longitude: number;
  /** Metres. Phones that don't know give null, 0 or -1. */
  accuracy?: number | null;
  /** Metres a second. Phones that don't know give null, 0 or -1. */
  speed?: number | null;
}
