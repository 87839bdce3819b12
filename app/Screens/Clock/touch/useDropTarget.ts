import { liftIn } from '@Planner/dial/touch/dialState';
import type { Day } from '@Planner/time/days';
import { tellDial, useDial } from '@Store/dialStore';
import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';

interface DropTarget {
  /** For the view that holds the week's days. */
  frame: RefObject<View | null>;
  targetDay: Day | null;
}

/** Tells each drag where the week strip lies, and hears which day the finger is over. */
export function useDropTarget(monday: Day): DropTarget {
  const frame = useRef<View>(null);
  const isDragging = useDial(({ phase }) => phase.name === 'dragging');
  useEffect(() => {
    if (!isDragging) return;
    frame.current?.measureInWindow((left, top, width, height) =>
      tellDial({ type: 'findStrip', strip: { monday, left, width, bottom: top + height } }),
    );
  }, [isDragging, monday]);

  const targetDay = useDial((dial) => {
    const over = liftIn(dial)?.over;
    return typeof over === 'number' ? over : null;
  });
  return { frame, targetDay };
}
