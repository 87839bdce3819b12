import type { Occurrence } from '@Planner/plan';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import type { ListControls } from './useListControls';

interface Props {
  occurrence: Occurrence;
  controls: ListControls;
}

export function MenuButton({ occurrence, controls }: Props): ReactNode {
  return (
    <Touchable
      aria-label={`Actions for ${occurrence.title}`}
      onPress={(press) => controls.openMenu(occurrence, press)}
      style={styles.button}
    >
      <Icon name="ellipsis-horizontal" tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
