import { type DraftState, pickStart } from '@Planner/editor/draftState';
import { betterStart, describeSurroundings, othersAround } from '@Planner/editor/surroundings';
import type { OccurrenceRef } from '@Planner/plan';
import { formatTime } from '@Planner/text/format';
import { minuteOfDay, toSpan } from '@Planner/time/days';
import { useClock } from '@Store/clockStore';
import { usePlan } from '@Store/planStore';
import { useClockFormat } from '@Store/settingsStore';
import { type ReactNode, useMemo } from 'react';

import type { ChangeDraft } from '../hooks/useDraftForm';
import { NoteLine } from './NoteLine';

const LEADS = { usual: 'Usually at', free: 'Free at' } as const;

interface Props {
  state: DraftState;
  /** The occurrence that is being edited, which is not its own neighbour. */
  own?: OccurrenceRef;
  /** Goes before the neighbours, and gives way to a clash. */
  lead?: string;
  onChange: ChangeDraft;
}

/** Names the draft's neighbours or its clash, and offers a better start if there is one. */
export function Surroundings({ state, own, lead, onChange }: Props): ReactNode {
  const { draft, taken, hasOwnStart } = state;
  const { startAt, endAt } = draft;
  const plan = usePlan();
  const format = useClockFormat();
  const nowMinute = useClock((now) => now.minute);
  const span = useMemo(() => toSpan({ startAt, endAt }), [startAt, endAt]);
  const others = useMemo(() => othersAround(plan, span, own), [plan, span, own]);

  const { text, isClash } = describeSurroundings(span, others);
  const better = betterStart(span, others, hasOwnStart ? undefined : taken?.habit, nowMinute);
  const action = better && {
    label: `${LEADS[better.kind]} ${formatTime(better.startMinute, format)}`,
    onPress: () => onChange(pickStart(minuteOfDay(better.startMinute))),
  };
  return (
    <NoteLine
      testID="surroundings"
      text={lead && !isClash ? `${lead} · ${text}` : text}
      tone={isClash ? 'warning' : 'muted'}
      action={action ?? undefined}
    />
  );
}
