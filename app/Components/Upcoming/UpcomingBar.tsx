import { METRICS, SPACE } from '@Constants/Theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../Button';

interface Props {
  count: number;
  /** The heading. */
  children: ReactNode;
}

/** The line above the first few cards, which leads to the whole list. */
export function UpcomingBar({ count, children }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      {children}
      {count > 0 && (
        <Button
          kind="link"
          label={`See all ${count}`}
          onPress={() => navigation.navigate('Upcoming')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: METRICS.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingHorizontal: METRICS.gutter,
  },
});
