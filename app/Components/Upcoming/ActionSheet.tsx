import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { delayedSpan } from '@Planner/edit/moves';
import type { Occurrence } from '@Planner/plan';
import { formatRange, formatShortDate } from '@Planner/text/format';
import { dayOf } from '@Planner/time/days';
import { useToday } from '@Store/clockStore';
import { useClockFormat } from '@Store/settingsStore';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useCardActions } from './useCardActions';

interface Props {
  occurrence: Occurrence;
  onClose: () => void;
}

/** What a card's "⋯" opens. The list holds it, since a card may be reused for another event. */
export function ActionSheet({ occurrence, onClose }: Props): ReactNode {
  const styles = useStyles();
  const format = useClockFormat();
  const date = formatShortDate(dayOf(occurrence.startMinute), useToday());
  const actions = useCardActions(occurrence);
  return (
    <Sheet title={occurrence.title} onDismiss={onClose}>
      <Text tone="muted">{`${date} · ${formatRange(occurrence, format)}`}</Text>
      <View style={styles.grid}>
        {actions.map(({ name, label, icon, run }) => (
          <Touchable
            key={name}
            aria-label={label}
            onPress={() => {
              onClose();
              run();
            }}
            style={styles.tile}
          >
            <Icon name={icon} tone={name === 'remove' ? 'error' : 'accentText'} />
            <Text variant="label" tone={name === 'remove' ? 'error' : 'text'} style={styles.words}>
              {label}
            </Text>
            {(name === 'postpone' || name === 'extend') && (
              <Text variant="caption" tone="muted" style={styles.words}>
                {formatRange(delayedSpan(occurrence, name), format)}
              </Text>
            )}
          </Touchable>
        ))}
      </View>
      <Button kind="link" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}

const useStyles = themedStyles((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: SPACE.xs },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
  words: { maxWidth: '100%', textAlign: 'center' },
}));
