import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import type { Id } from '@/domain/common/types';
import { useAction } from '@/features/common/hooks';
import { useLocationRefusedQuery, useMeasureQuery } from '@/features/mileage/queries';
import { startMeasuring, type GpsOutcome } from '@/features/mileage/tracking';

/** Not while there is a drive already, nor once the builder has said no to location. */
export function useCanMeasure(): boolean {
  const refused = useLocationRefusedQuery().data;
  return useMeasureQuery().data?.measure === null && refused === false;
}

interface Props {
  jobId?: Id | null;
  /** Null when measuring has started. */
  onAnswer: (outcome: GpsOutcome | null) => void;
}

export function MeasureButton({ jobId = null, onAnswer }: Props): ReactElement {
  const start = useAction(startMeasuring);
  async function measure(): Promise<void> {
    const access = await start(jobId);
    onAnswer(access === 'precise' ? null : access);
  }
  return <Button look="tinted" icon={Navigation} label="Measure with GPS" onPress={measure} />;
}
