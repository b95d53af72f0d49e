import { useEffect, useRef, useState } from 'react';

import { failureOf } from '@/domain/common/refusal';
import { motion } from '@/theme/motion';

import { useFeedback, type Task } from './context';

type Phase = 'ready' | 'working' | 'resting';

interface TaskRunner {
  run: (task: Task) => void;
  working: boolean;
  /** Working, or too soon after the last tap. */
  locked: boolean;
}

/**
 * Runs one task at a time and shows its failure, so that a double tap does a thing once. `startResting` is for
 * a control that may appear under the thumb between the two taps.
 */
export function useTask(startResting = false): TaskRunner {
  const { toast } = useFeedback();
  const [phase, setPhase] = useState<Phase>(startResting ? 'resting' : 'ready');
  // State is a render behind, and two taps can arrive within one frame.
  const running = useRef(false);

  useEffect(() => {
    if (phase !== 'resting') return;
    const timer = setTimeout(() => {
      running.current = false;
      setPhase('ready');
    }, motion.doubleTap);
    return () => clearTimeout(timer);
  }, [phase]);

  async function run(task: Task): Promise<void> {
    if (running.current || phase !== 'ready') return;
    running.current = true;
    try {
      const result = task();
      if (result instanceof Promise) {
        setPhase('working');
        await result;
      }
    } catch (error) {
      toast({ message: failureOf(error).message, failed: true });
    }
    setPhase('resting');
  }

  return { run: (task) => void run(task), working: phase === 'working', locked: phase !== 'ready' };
}
