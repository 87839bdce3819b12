import { Icon } from '@Components/Icon';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { UpcomingBar } from '@Components/Upcoming/UpcomingBar';
import type { UpcomingState } from '@Components/Upcoming/useUpcoming';
import { METRICS, RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  upcoming: UpcomingState;
  isFolded: boolean;
  onToggle: () => void;
}

/** The line of Upcoming that never scrolls away. Folded, it names what is on now or next. */
export function PinnedBar({ upcoming, isFolded, onToggle }: Props): ReactNode {
  const styles = useStyles();
  const { rows, occurrences } = upcoming;
  const lead = rows.find((row) => row.kind === 'card') ?? rows.find((row) => row.kind === 'allDay');
  const summary = lead ? `${lead.occurrence.title}, ${lead.status}` : 'No upcoming events';
  return (
    <View testID="upcoming-bar" style={[styles.bar, isFolded && styles.foldedBar]}>
      <UpcomingBar count={occurrences.length}>
        <Touchable
          aria-label={isFolded ? `Upcoming: ${summary}` : 'Upcoming'}
          aria-expanded={!isFolded}
          onPress={onToggle}
          style={styles.toggle}
        >
          {!isFolded && <Text variant="heading">Upcoming</Text>}
          {isFolded && lead && (
            <>
              <View style={[styles.dot, { backgroundColor: lead.occurrence.color }]} />
              <Text variant="strong" numberOfLines={1} style={styles.title}>
                {lead.occurrence.title}
              </Text>
              <Text variant="label" tone="muted" numberOfLines={1} style={styles.status}>
                {lead.status}
              </Text>
            </>
          )}
          {isFolded && !lead && <Text tone="muted">{summary}</Text>}
          <Icon
            name={isFolded ? 'chevron-down' : 'chevron-up'}
            tone="muted"
            size={METRICS.smallIcon}
          />
        </Touchable>
      </UpcomingBar>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { borderBottomWidth: 1, borderColor: theme.background },
  foldedBar: { borderColor: theme.hairline },
  toggle: {
    flexGrow: 1,
    flexBasis: '60%',
    flexShrink: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.sm,
  },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.pill },
  title: { flexShrink: 1 },
  status: { flexShrink: 0 },
}));
