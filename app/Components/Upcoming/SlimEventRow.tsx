import { useOpenDetails } from '@Hooks/useOpenDetails';
import type { Occurrence } from '@Planner/plan';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MenuButton } from './MenuButton';
import { slimRowStyles as styles } from './slimRowStyles';
import { screenReaderActions, useCardActions } from './useCardActions';
import type { ListControls } from './useListControls';

interface Props {
  occurrence: Occurrence;
  status: string;
  controls: ListControls;
}

/** An event that has just ended, with the offer to extend it, or an all-day one, with its menu. */
export const SlimEventRow = memo(function SlimEventRow(props: Props): ReactNode {
  const { occurrence, status, controls } = props;
  const { title, color } = occurrence;
  const actions = useCardActions(occurrence, controls);
  const extend = actions.find(({ name }) => name === 'extend');
  return (
    <View testID="upcoming-slim-row" style={styles.row}>
      <Touchable
        aria-label={`${title}, ${status}`}
        {...screenReaderActions(actions)}
        onPress={useOpenDetails(occurrence)}
        style={styles.body}
      >
        <View style={[styles.dot, { backgroundColor: color }]} />
        <View style={styles.words}>
          <Text variant="label" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Text variant="detail" tone="muted">
            {status}
          </Text>
        </View>
      </Touchable>
      {extend ? (
        <Touchable
          aria-label={`${extend.label}, ${title}`}
          onPress={extend.run}
          style={styles.action}
        >
          <Text variant="label" tone="accentText">
            {extend.label}
          </Text>
        </Touchable>
      ) : (
        <MenuButton occurrence={occurrence} controls={controls} />
      )}
    </View>
  );
});
