export const MAX_MINOR = 10 ** 12;
export const MAX_LINES = 500;
export const MAX_TEXT_LENGTH = 5_000;
export const MAX_TRIP_MILES = 100_000;
export const QUANTITY_PLACES = 5;
export const PERCENT_PLACES = 3;
export const DISTANCE_PLACES = 3;
