import { heldRows } from '@Planner/lists/heldRows';
import type { UpcomingRow } from '@Planner/lists/upcomingRows';
import { rowKeyOf } from '@Planner/lists/upcomingWeek';
import type { Occurrence } from '@Planner/plan';
import { useFocusEffect } from '@react-navigation/native';
import { keepMessageOff } from '@Store/messageRoomStore';
import { lastChange, type UndoStep, usePlanStore } from '@Store/planStore';
import { placeOf } from '@Store/tapStore';
import {
  type ReactNode,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { GestureResponderEvent } from 'react-native';

import { ActionSheet } from './ActionSheet';

/** How long after a delay the rows keep their places. */
const HOLD_MS = 4000;

export interface ListControls {
  openMenu: (occurrence: Occurrence, press: GestureResponderEvent) => void;
  /**
   * Keeps the rows down to this one where they are, and the message off the pressed control, so that
   * another tap there acts on the same event. With no press, that control is the menu's button.
   */
  holdStill: (occurrence: Occurrence, press?: GestureResponderEvent) => void;
}

interface Hold {
  rows: UpcomingRow[];
  /** Any other change, such as a push or an Undo, ends the hold. */
  step: UndoStep | undefined;
}

interface List {
  rows: readonly UpcomingRow[];
  controls: ListControls;
  /** The list holds the open menu, since a card may be reused for another event. */
  menu: ReactNode;
}

/** What a list's cards share. `shown` are its rows, chosen from `all`. */
export function useListControls(shown: readonly UpcomingRow[], all = shown): List {
  const [menuFor, setMenuFor] = useState<Occurrence | null>(null);
  const [hold, setHold] = useState<Hold | null>(null);
  const isHeld = usePlanStore(() => hold !== null && hold.step === lastChange());
  const rows = useMemo(
    () => (hold && isHeld ? heldRows(hold.rows, shown, all) : shown),
    [hold, isHeld, shown, all],
  );

  useEffect(() => {
    if (!hold || menuFor) return undefined;
    const timer = setTimeout(() => setHold(null), HOLD_MS);
    return () => clearTimeout(timer);
  }, [hold, menuFor]);

  useFocusEffect(useCallback(() => () => keepMessageOff(undefined), []));

  const menuY = useRef<number>(undefined);
  const drawn = useRef(rows);
  useLayoutEffect(() => {
    drawn.current = rows;
  });
  const controls = useMemo(
    (): ListControls => ({
      openMenu: (occurrence, press) => {
        menuY.current = placeOf(press)?.y;
        setMenuFor(occurrence);
      },
      holdStill: (occurrence, press) => {
        keepMessageOff(placeOf(press)?.y ?? menuY.current);
        const index = drawn.current.findIndex(({ key }) => key === rowKeyOf(occurrence));
        setHold({ rows: drawn.current.slice(0, index + 1), step: lastChange() });
      },
    }),
    [],
  );

  const menu = menuFor && (
    <ActionSheet occurrence={menuFor} controls={controls} onClose={() => setMenuFor(null)} />
  );
  return { rows, controls, menu };
}
