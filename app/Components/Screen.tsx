import { METRICS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  testID: string;
  title?: string;
  onBack?: () => void;
  /** A modal screen closes rather than going back. */
  isModal?: boolean;
  children: ReactNode;
}

/** A screen's background and title bar, clear of the status bar. The foot is the screen's own. */
export function Screen({ testID, title, onBack, isModal, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView testID={testID} edges={['top', 'left', 'right']} style={styles.screen}>
      {title !== undefined && (
        <View style={styles.bar}>
          {onBack && (
            <IconButton
              icon={isModal ? 'close' : 'chevron-back'}
              label={isModal ? 'Close' : 'Back'}
              onPress={onBack}
            />
          )}
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
        </View>
      )}
      {children}
    </SafeAreaView>
  );
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.background },
  bar: {
    minHeight: METRICS.touch + SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: METRICS.gutter,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  title: { flex: 1 },
}));
