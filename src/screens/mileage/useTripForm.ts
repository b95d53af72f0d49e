import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { Id } from '@/domain/common/types';
import { measuredDistance } from '@/domain/mileage/distance';
import { withSuggestion } from '@/domain/mileage/suggestion';
import type { TripDetails } from '@/domain/mileage/types';
import { useAction } from '@/features/common/hooks';
import { useSchemaForm } from '@/features/common/useSchemaForm';
import { tripSchema } from '@/features/mileage/forms';
import type { GpsOutcome } from '@/features/mileage/tracking';
import { suggestTrip, type TripStart } from '@/features/mileage/tripStart';

interface TripForm {
  form: UseFormReturn<TripDetails, unknown, TripDetails>;
  gps: GpsOutcome | null;
  takeGps: (outcome: GpsOutcome | null) => void;
  suggestFor: (jobId: Id | null) => Promise<void>;
}

/** A drive is the whole way that was driven. One in doubt leaves the distance for the builder to enter. */
function withDrive(trip: TripDetails, gps: GpsOutcome | null): TripDetails {
  if (gps === null || typeof gps === 'string') return trip;
  const distance = gps.doubt === null ? measuredDistance(gps.metres, trip.unit) : '';
  return { ...trip, date: gps.date, jobId: trip.jobId ?? gps.jobId, distance, returnTrip: false };
}

/** The trip's inputs, and the two things that fill them in: a job and a measured drive. */
export function useTripForm(start: TripStart, firstGps: GpsOutcome | null): TripForm {
  const form = useSchemaForm(tripSchema, withDrive(start.details, firstGps));
  const [gps, setGps] = useState(firstGps);
  const suggest = useAction(suggestTrip);
  // A measured distance must never be taken for a suggestion, even where the two agree.
  const suggested = useRef(firstGps ? { ...start.suggestion, distance: '' } : start.suggestion);

  function fill(values: TripDetails): void {
    for (const name of Object.keys(values) as (keyof TripDetails)[]) {
      if (values[name] === form.getValues(name)) continue;
      form.setValue(name, values[name], { shouldDirty: true });
      form.clearErrors(name);
    }
  }

  return {
    form,
    gps,
    takeGps(outcome) {
      setGps(outcome);
      suggested.current = { ...suggested.current, distance: '' };
      fill(withDrive(form.getValues(), outcome));
    },
    async suggestFor(jobId) {
      const next = await suggest(jobId);
      fill(withSuggestion(form.getValues(), suggested.current, next));
      suggested.current = gps ? { ...next, distance: '' } : next;
    },
  };
}
