import { SPACE } from '@Constants/Theme';
import { useOpenDetails } from '@Hooks/useOpenDetails';
import type { CardRow } from '@Planner/lists/upcomingRows';
import type { Occurrence } from '@Planner/plan';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { CARD_INDENT, OccurrenceCard } from '../OccurrenceCard';
import { Text } from '../Text';
import { CompactRow } from './CompactRow';
import { InlineActions } from './InlineActions';
import { MenuButton } from './MenuButton';
import { PushButton } from './PushButton';
import { type CardAction, screenReaderActions, useCardActions } from './useCardActions';
import type { ListControls } from './useListControls';

/** The first two of these that suit the moment go on the card itself. */
const LIKELIEST: Record<CardRow['role'], CardAction['name'][]> = {
  running: ['extend', 'endNow', 'show'],
  next: ['postpone', 'startNow', 'show'],
  later: [],
};

interface Props {
  testID: string;
  occurrence: Occurrence;
  /** Its day or its countdown. */
  when: string;
  status?: string;
  progress?: number | null;
  note: string | undefined;
  isClash: boolean | undefined;
  isDimmed?: boolean;
  isCompact: boolean;
  /** Decides which actions it carries, where there is room for any. */
  role?: CardRow['role'];
  controls: ListControls;
}

/** Any change to the plan makes every occurrence anew, though nearly all stay as they were. */
const areAlike = ({ occurrence, ...one }: Props, { occurrence: next, ...other }: Props): boolean =>
  shallow(occurrence, next) && shallow(one, other);

/** An event with its actions, as a whole card or a compact row. */
export const UpcomingCard = memo(function UpcomingCard(props: Props): ReactNode {
  const { occurrence, note, isClash, isCompact, role = 'later', controls, ...shown } = props;
  const { title } = occurrence;
  const actions = useCardActions(occurrence, controls, isClash);
  const named = (wanted: CardAction['name']): CardAction[] =>
    actions.filter(({ name }) => name === wanted);
  const [push] = named('push');
  const menu = <MenuButton occurrence={occurrence} controls={controls} />;
  const card = {
    ...shown,
    ...screenReaderActions(actions),
    occurrence,
    note,
    isWarning: isClash,
    onPress: useOpenDetails(occurrence),
  };
  if (isCompact) {
    const aside = (
      <>
        {push && <PushButton title={title} push={push} isShort />}
        {menu}
      </>
    );
    return <CompactRow {...card} aside={aside} />;
  }

  const inline = LIKELIEST[role].flatMap(named).slice(0, 2);
  // Under the buttons, a note that comes or goes does not move them.
  const isNoteInFooter = inline.length > 0 || push !== undefined;
  const footer = isNoteInFooter && (
    <>
      {inline.length > 0 && <InlineActions title={title} actions={inline} />}
      {note !== undefined && (
        <View style={[styles.noteLine, !push && styles.noteAlone]}>
          <Text
            aria-hidden
            variant="caption"
            tone={isClash ? 'warning' : 'muted'}
            numberOfLines={1}
            style={styles.note}
          >
            {note}
          </Text>
          {push && <PushButton title={title} push={push} />}
        </View>
      )}
    </>
  );
  return <OccurrenceCard {...card} isNoteInFooter={isNoteInFooter} aside={menu} footer={footer} />;
}, areAlike);

const styles = StyleSheet.create({
  noteLine: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACE.sm,
    paddingLeft: CARD_INDENT,
    paddingRight: SPACE.md,
    paddingBottom: SPACE.xxs,
  },
  noteAlone: { marginTop: 0, paddingBottom: SPACE.sm },
  note: { flex: 1 },
});
