import { METRICS, RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.disc}>
        <Icon name={icon} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  target: { alignItems: 'center' },
  disc: {
    width: METRICS.touch - SPACE.xs,
    height: METRICS.touch - SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: theme.card,
  },
}));
