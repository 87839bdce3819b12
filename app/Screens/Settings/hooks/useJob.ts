import type { Pacing } from '@Ics/turns';
import { calendarCode, type Ics } from '@Services/calendarCode';
import { showFailure } from '@Services/messages';
import { useEffect, useRef, useState } from 'react';

export interface Job {
  /** It has run for long enough to need its progress and Cancel. */
  isSlow: boolean;
  share: number;
}

interface Jobs {
  job: Job | null;
  /** Takes the place of any job that is running. A failure is shown, unless it was cancelled. */
  run: (work: (ics: Ics, pacing: Pacing) => Promise<void>) => Promise<void>;
  cancel: () => void;
}

const SLOW_MS = 1000;
const STEPS = 50;

/** Runs one import or export at a time. */
export function useJob(): Jobs {
  const [job, setJob] = useState<Job | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  const run: Jobs['run'] = async (work) => {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const slowAt = Date.now() + SLOW_MS;
    let shown = -1;
    const onProgress = (share: number): void => {
      const step = Math.floor(share * STEPS);
      if (signal.aborted || Date.now() < slowAt || step === shown) return;
      shown = step;
      setJob({ isSlow: true, share: step / STEPS });
    };
    setJob({ isSlow: false, share: 0 });
    try {
      await work(await calendarCode.load(), { signal, onProgress });
    } catch (error) {
      if (!signal.aborted) showFailure(error);
    }
    if (!signal.aborted) setJob(null);
  };

  const cancel = (): void => {
    running.current?.abort();
    setJob(null);
  };
  return { job, run, cancel };
}
