import type { Fix } from '@/domain/mileage/types';

const METRES_A_DEGREE = 111_319.5;
const HOME = { latitude: 52, longitude: -1 };

/** A fix so many metres north and east of one place, so many seconds after `start`. */
export function fixAt(second: number, north: number, east = 0, more: Partial<Fix> = {}, start = 0): Fix {
  return {
    time: start + second * 1000,
    latitude: HOME.latitude + north / METRES_A_DEGREE,
    longitude: HOME.longitude + east / (METRES_A_DEGREE * Math.cos((HOME.latitude * Math.PI) / 180)),
    accuracy: 5,
    ...more,
  };
}

/** One fix a second, both ends included. */
export function everySecond(from: number, to: number, fix: (second: number) => Fix): Fix[] {
  return Array.from({ length: to - from + 1 }, (_, index) => fix(from + index));
}
