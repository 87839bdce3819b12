import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { isQuickMove, spanAfter } from '@Planner/edit/quickMoves';
import type { Occurrence } from '@Planner/plan';
import { formatRange, formatShortDate } from '@Planner/text/format';
import { dayOf } from '@Planner/time/days';
import { useClock } from '@Store/clockStore';
import { useClockFormat } from '@Store/settingsStore';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text, type Tone } from '../Text';
import { Touchable } from '../Touchable';
import { withWholeTimes } from '../wholeTimes';
import { type CardAction, useCardActions } from './useCardActions';
import type { ListControls } from './useListControls';

/** The sheet grows upwards, so the delays, which people repeat, are always in the same place. */
const rowsOfTiles = (canPostpone: boolean): CardAction['name'][][] => [
  ['push'],
  canPostpone ? ['endNow', 'startNow', 'tomorrow'] : ['tomorrow'],
  [canPostpone ? 'postpone' : 'endNow', 'extend'],
  ['show', 'edit', 'duplicate', 'remove'],
];

const TONES: Partial<Record<CardAction['name'], Tone>> = { push: 'warning', remove: 'error' };

interface Props {
  occurrence: Occurrence;
  controls: ListControls;
  onClose: () => void;
}

/** What a card's "⋯" opens. Each change of times shows its result. */
export function ActionSheet({ occurrence, controls, onClose }: Props): ReactNode {
  const styles = useStyles();
  const format = useClockFormat();
  const now = useClock(({ minute }) => minute);
  const day = dayOf(occurrence.startMinute);
  const actions = useCardActions(occurrence, controls, true);
  const rows = rowsOfTiles(actions.some(({ name }) => name === 'postpone')).map((names) =>
    names.flatMap((wanted) => actions.filter(({ name }) => name === wanted)),
  );

  const previewOf = (name: CardAction['name']): string | undefined => {
    if (!isQuickMove(name)) return undefined;
    return name === 'tomorrow'
      ? formatShortDate(day + 1, dayOf(now))
      : formatRange(spanAfter(name, occurrence, now), format);
  };
  const tile = ({ name, label, icon, run }: CardAction, isOfPair: boolean): ReactNode => {
    const preview = previewOf(name);
    return (
      <Touchable
        key={name}
        aria-label={label}
        accessibilityHint={preview}
        onPress={() => {
          onClose();
          run();
        }}
        style={[styles.tile, isOfPair && styles.half, name === 'push' && styles.push]}
      >
        <Icon name={icon} tone={TONES[name] ?? 'accentText'} />
        <Text
          variant={preview || name === 'push' ? 'label' : 'caption'}
          tone={TONES[name]}
          style={styles.words}
        >
          {label}
        </Text>
        {preview !== undefined && (
          <Text variant="caption" tone="muted" style={styles.words}>
            {withWholeTimes(preview)}
          </Text>
        )}
      </Touchable>
    );
  };

  return (
    <Sheet title={occurrence.title} onDismiss={onClose}>
      <Text tone="muted" style={styles.when}>
        {withWholeTimes(`${formatShortDate(day, dayOf(now))} · ${formatRange(occurrence, format)}`)}
      </Text>
      {rows.map(
        (row, index) =>
          row.length > 0 && (
            <View key={index} style={styles.row}>
              {row.map((action) => tile(action, row.length === 2))}
            </View>
          ),
      )}
      <Button kind="link" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}

const useStyles = themedStyles((theme) => ({
  when: { marginBottom: SPACE.xs },
  // With large text the tiles wrap, rather than their words.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
  half: { flexBasis: '45%' },
  push: { flexDirection: 'row', gap: SPACE.sm },
  words: { maxWidth: '100%', textAlign: 'center' },
}));
