import { METRICS, RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { categoryOf } from '@Planner/categories';
import type { Occurrence } from '@Planner/plan';
import { formatRange } from '@Planner/text/format';
import { describeCard } from '@Planner/text/occurrenceText';
import { usePlanStore } from '@Store/planStore';
import { useClockFormat } from '@Store/settingsStore';
import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { CategoryChip } from './CategoryChip';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface CardProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  testID: string;
  occurrence: Occurrence;
  /** Its day or its countdown, for a screen reader. */
  when: string;
  /** Shown opposite the title. */
  status?: string;
  note?: string;
  isWarning?: boolean;
  progress?: number | null;
  isDimmed?: boolean;
  onPress: () => void;
  /** Controls of their own, beside the card's words. */
  aside?: ReactNode;
}

interface Props extends CardProps {
  footer?: ReactNode;
  /** The footer shows the note, and the card only speaks it. */
  isNoteInFooter?: boolean;
}

export function useCardLabel({ occurrence, when, note }: CardProps): string {
  const format = useClockFormat();
  const categoryName = usePlanStore(
    ({ plan }) => categoryOf(plan.categories, occurrence.categoryId).name,
  );
  return describeCard(occurrence, { format, when, categoryName, note });
}

/** An event in a list: Upcoming and the Agenda draw the same card. */
export function OccurrenceCard(props: Props): ReactNode {
  const { occurrence, status, note, progress, isDimmed, aside } = props;
  const { title, color, categoryId, location, recurrence, reminder } = occurrence;
  const styles = useStyles();
  const format = useClockFormat();
  return (
    <View testID={props.testID} style={[styles.card, isDimmed && styles.dimmedCard]}>
      <View style={[styles.stripe, { backgroundColor: color }, isDimmed && styles.dimmedStripe]} />
      <View style={styles.main}>
        <Touchable
          aria-label={useCardLabel(props)}
          accessibilityActions={props.accessibilityActions}
          onAccessibilityAction={props.onAccessibilityAction}
          onPress={props.onPress}
          style={[styles.body, !aside && styles.bodyAlone]}
        >
          <View style={styles.line}>
            <Text
              variant="strong"
              tone={isDimmed ? 'muted' : 'text'}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            {status !== undefined && (
              <Text variant="label" tone={isDimmed ? 'muted' : 'accentText'}>
                {status}
              </Text>
            )}
          </View>
          <View style={styles.line}>
            <Text variant="detail" tone="muted" numberOfLines={1}>
              {formatRange(occurrence, format)}
            </Text>
            <CategoryChip categoryId={categoryId} isMuted={isDimmed} />
            {(location !== '' || recurrence || reminder) && (
              <View style={[styles.tail, location !== '' && styles.tailWithPlace]}>
                {location !== '' && (
                  <Text variant="detail" tone="muted" numberOfLines={1} style={styles.location}>
                    {location}
                  </Text>
                )}
                {recurrence && <Icon name="repeat" tone="muted" size={METRICS.smallIcon} />}
                {reminder && (
                  <Icon
                    name={reminder.delivery === 'alarm' ? 'alarm-outline' : 'notifications-outline'}
                    tone="muted"
                    size={METRICS.smallIcon}
                  />
                )}
              </View>
            )}
          </View>
          {note !== undefined && !props.isNoteInFooter && (
            <Text variant="caption" tone={props.isWarning ? 'warning' : 'muted'} numberOfLines={1}>
              {note}
            </Text>
          )}
          {typeof progress === 'number' && (
            <View style={styles.track}>
              <View
                testID="progress"
                style={[styles.done, { width: `${progress * 100}%`, backgroundColor: color }]}
              />
            </View>
          )}
        </Touchable>
        {aside}
      </View>
      {props.footer}
    </View>
  );
}

/** Where a card's words begin, for the rows between cards to line up with. */
export const CARD_INDENT = SPACE.xl;

const useStyles = themedStyles((theme) => ({
  card: {
    marginHorizontal: METRICS.gutter,
    marginVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
  // Fading the whole card would take its words below a readable contrast.
  dimmedCard: { backgroundColor: theme.background, boxShadow: `inset 0 0 0 1px ${theme.hairline}` },
  stripe: {
    position: 'absolute',
    top: SPACE.md,
    bottom: SPACE.md,
    left: SPACE.md - SPACE.xxs,
    width: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  dimmedStripe: { backgroundColor: theme.hairline },
  main: { flexDirection: 'row' },
  body: { flex: 1, gap: SPACE.xxs, paddingLeft: CARD_INDENT, paddingVertical: SPACE.sm + 1 },
  bodyAlone: { paddingRight: SPACE.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  tail: {
    flexGrow: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
  },
  // With less than this left on the line, the place takes a line of its own.
  tailWithPlace: { flexBasis: '25%' },
  location: { flex: 1 },
  track: { marginTop: SPACE.xs, borderRadius: RADIUS.pill, backgroundColor: theme.hairline },
  done: { height: SPACE.xs, borderRadius: RADIUS.pill },
}));
