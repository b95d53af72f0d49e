import type { DistanceUnit, TripDetails } from './types';

/** What choosing a job fills in. Text that is not known is empty. */
export interface Suggestion extends Pick<TripDetails, 'fromText' | 'toText' | 'distance'> {
  unit: DistanceUnit | null;
}

export const NO_SUGGESTION: Suggestion = { fromText: '', toText: '', distance: '', unit: null };

/** Replaces what is empty or was suggested before, and never what the builder entered. */
export function withSuggestion(typed: TripDetails, before: Suggestion, next: Suggestion): TripDetails {
  const isFree = (name: 'fromText' | 'toText' | 'distance'): boolean =>
    typed[name].trim() === '' || typed[name] === before[name];
  const fromText = isFree('fromText') ? next.fromText : typed.fromText;
  const toText = isFree('toText') ? next.toText : typed.toText;
  if (!isFree('distance')) return { ...typed, fromText, toText };
  // Last time's distance holds only between the same two places.
  const holds = toText === next.toText && (fromText === next.fromText || next.fromText === '');
  return holds
    ? { ...typed, fromText, toText, distance: next.distance, unit: next.unit ?? typed.unit }
    : { ...typed, fromText, toText, distance: '' };
}
