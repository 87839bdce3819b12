import { AfterFirstFrame } from '@Components/AfterFirstFrame';
import { Chip } from '@Components/Chip';
import { Text } from '@Components/Text';
import { METRICS, SPACE } from '@Constants/Theme';
import type { DraftState } from '@Planner/editor/draftState';
import { type Habit, historyFor, suggestHabits } from '@Planner/editor/habits';
import { formatDuration } from '@Planner/text/format';
import { dayOf, durationOf, isAllDay, toMinute, toSpan } from '@Planner/time/days';
import { useToday } from '@Store/clockStore';
import { usePlan } from '@Store/planStore';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Leaves the next chip in sight beside a long title. */
const WIDEST_CHIP = 230;
const CHIPS_IN_SIGHT = 3;

const lengthOf = (habit: Habit): string =>
  isAllDay(toSpan(habit)) ? 'All day' : formatDuration(durationOf(toSpan(habit)));

interface Props {
  state: DraftState;
  onTake: (habit: Habit) => void;
}

/** The user's own earlier titles. The row keeps its height, so that typing moves nothing below. */
export function TitleChips({ state, onTake }: Props): ReactNode {
  const { draft, typedTitle, hasOwnLength } = state;
  const plan = usePlan();
  const today = useToday();
  const startMinute = toMinute(draft.startAt);
  const day = dayOf(startMinute);
  const history = useMemo(() => historyFor(plan, day, today), [plan, day, today]);
  const habits = useMemo(
    () => suggestHabits(plan, history, startMinute, typedTitle),
    [plan, history, startMinute, typedTitle],
  );

  const row = useRef<ScrollView>(null);
  const shown = useRef(habits);
  useEffect(() => {
    if (shown.current !== habits) row.current?.scrollTo({ x: 0, animated: false });
    shown.current = habits;
  }, [habits]);

  if (plan.events.length === 0) return null;
  const chips = habits.map((habit) => (
    <Chip
      key={habit.title}
      role="button"
      label={habit.title}
      detail={hasOwnLength ? '' : lengthOf(habit)}
      name={hasOwnLength ? habit.title : `${habit.title}, ${lengthOf(habit)}`}
      color={habit.color}
      isChosen={state.taken !== null && habit.title === draft.title}
      onPress={() => onTake(habit)}
      style={styles.chip}
    />
  ));
  return (
    <ScrollView
      ref={row}
      testID="title-chips"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {chips.slice(0, CHIPS_IN_SIGHT)}
      <AfterFirstFrame>{chips.slice(CHIPS_IN_SIGHT)}</AfterFirstFrame>
      {habits.length === 0 && (
        <Text variant="detail" tone="muted">
          {typedTitle.trim() ? 'A new title. Next time it is one tap.' : 'Type to find a title.'}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -METRICS.gutter, marginTop: SPACE.xs, marginBottom: -SPACE.sm },
  chips: {
    minHeight: METRICS.touch,
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: METRICS.gutter,
  },
  chip: { maxWidth: WIDEST_CHIP },
});
