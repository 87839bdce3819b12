import { MOTION } from '@Constants/Theme';
import type { Band } from '@Planner/dial/layout/geometry';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** An arc's band, which eases to its new lane rather than jumping there. */
export function useSettlingBand({ inner, outer }: Band): Band {
  const isMotionReduced = useReducedMotion();
  const [band, setBand] = useState<Band>({ inner, outer });
  const latest = useRef(band);

  useEffect(() => {
    const from = latest.current;
    if (from.inner === inner && from.outer === outer) return undefined;
    let startedAt: number | undefined;
    let frame = requestAnimationFrame(function step(time) {
      startedAt ??= time;
      const left = Math.max(0, 1 - (time - startedAt) / MOTION.settleMs) ** 3;
      latest.current = {
        inner: inner + (from.inner - inner) * left,
        outer: outer + (from.outer - outer) * left,
      };
      setBand(latest.current);
      if (left > 0) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [inner, outer]);

  return isMotionReduced ? { inner, outer } : band;
}
