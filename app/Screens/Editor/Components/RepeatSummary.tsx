import { IconRow } from '@Components/IconRow';
import { type EditTarget, startsRepeatAnew } from '@Planner/editor/drafts';
import type { EventDraft } from '@Planner/plan';
import { isSameRecurrence } from '@Planner/repeat/ruleDays';
import { describeLateStart, describeRepeat } from '@Planner/text/repeatText';
import { useToday } from '@Store/clockStore';
import type { ReactNode } from 'react';

interface Props {
  draft: EventDraft;
  target: EditTarget | null;
}

/** The repeat in words. */
export function RepeatSummary({ draft, target }: Props): ReactNode {
  const today = useToday();
  const { recurrence } = draft;
  if (!recurrence) return null;

  const isAnew = startsRepeatAnew(draft, target);
  const startAt = target && !isAnew ? target.seriesStartAt : draft.startAt;
  // Where a series' changed repeat counts from depends on the scope, which is chosen on saving.
  const seriesRepeat = target?.occurrence.recurrence;
  const isFirst = !seriesRepeat || isSameRecurrence(seriesRepeat, recurrence);
  return (
    <IconRow
      icon="repeat"
      title={describeRepeat(recurrence, startAt, today, { isFirst })}
      subtitle={describeLateStart(recurrence, startAt, today)}
    />
  );
}
