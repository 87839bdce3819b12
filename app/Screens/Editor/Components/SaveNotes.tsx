import { METRICS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { describeCopy, describeMissedReminder, hasPassedToday } from '@Planner/editor/draftNotes';
import { pickDay, setRepeat } from '@Planner/editor/draftState';
import { shortTitle } from '@Planner/editor/surroundings';
import { formatRange } from '@Planner/text/format';
import { dayOf, toMinute, toSpan } from '@Planner/time/days';
import { useClock } from '@Store/clockStore';
import { useClockFormat } from '@Store/settingsStore';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Chain } from '../hooks/useChain';
import type { DraftForm } from '../hooks/useDraftForm';
import type { EditorSession } from '../session';
import { NoteLine } from './NoteLine';

interface Props {
  mode: EditorSession['mode'];
  form: DraftForm;
  chain: Chain;
}

/** What to know before saving. It rides with Save, so neither scrolling nor the keyboard hides it. */
export function SaveNotes({ mode, form, chain }: Props): ReactNode {
  const { state, initial, change } = form;
  const { draft } = state;
  const { previous, undo } = chain;
  const styles = useStyles();
  const now = useClock();
  const format = useClockFormat();
  const today = dayOf(now.minute);

  // Whoever has just added one past block is writing up the day on purpose.
  const hasPassed = mode !== 'edit' && !previous && hasPassedToday(draft, now.minute);
  const wantsReminder = toMinute(draft.endAt) > now.minute || draft.reminder !== initial.reminder;
  const missed =
    wantsReminder &&
    !hasPassedToday(draft, now.minute) &&
    describeMissedReminder(draft, now, format);
  const copy = mode === 'duplicate' && describeCopy(state, today);
  if (!previous && !hasPassed && !missed && !copy) return null;

  return (
    <View style={styles.notes}>
      {copy && (
        <NoteLine
          testID="copy-note"
          text={copy}
          tone="text"
          action={
            draft.recurrence
              ? { label: 'Just once', onPress: () => change(setRepeat(null)) }
              : undefined
          }
        />
      )}
      {hasPassed && (
        <NoteLine
          testID="passed-note"
          text="This time has passed today."
          tone="warning"
          action={{ label: 'Tomorrow', onPress: () => change(pickDay(today + 1)) }}
        />
      )}
      {missed && <NoteLine testID="reminder-note" text={missed} tone="warning" />}
      {previous && (
        <NoteLine
          testID="added-note"
          text={`Added “${shortTitle(previous.title)}”, ${formatRange(toSpan(previous), format)}`}
          action={undo && { label: 'Undo', onPress: undo }}
        />
      )}
    </View>
  );
}

// Its line parts it from the fields that scroll beneath.
const useStyles = themedStyles((theme) => ({
  notes: {
    marginTop: -SPACE.sm,
    marginBottom: -SPACE.xs,
    marginHorizontal: -METRICS.gutter,
    paddingHorizontal: METRICS.gutter,
    paddingTop: SPACE.xxs,
    borderTopWidth: 1,
    borderTopColor: theme.hairline,
  },
}));
