import { METRICS, SPACE } from '@Constants/Theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../Button';

export function SeeAll({ count }: { count: number }): ReactNode {
  const navigation = useNavigation();
  if (count === 0) return null;
  return (
    <Button
      kind="link"
      label={`See all ${count}`}
      onPress={() => navigation.navigate('Upcoming')}
    />
  );
}

interface Props {
  count: number;
  /** The heading. */
  children: ReactNode;
}

/** The line above the first few cards, which leads to the whole list. */
export function UpcomingBar({ count, children }: Props): ReactNode {
  return (
    <View style={styles.bar}>
      {children}
      <SeeAll count={count} />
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
