import { METRICS, RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import type { NoticeAction } from '@Services/messages';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  tone?: 'warning' | 'error';
  action?: NoticeAction;
}

/** A problem that stays on the screen for as long as it is true. */
export function Banner({ message, tone = 'warning', action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="alert-circle-outline" tone={tone} />
      <Text variant="label" tone={tone} style={styles.message}>
        {message}
      </Text>
      {action && <Button kind="link" {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  banner: {
    minHeight: METRICS.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
  message: { flex: 1, paddingVertical: SPACE.sm },
  action: { maxWidth: '40%' },
}));
