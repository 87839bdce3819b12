import { Screen } from '@Components/Screen';
import { ROW_ENTERS } from '@Components/Upcoming/motion';
import { useUpcoming } from '@Components/Upcoming/useUpcoming';
import { inCategory } from '@Planner/lists/upcomingSelection';
import { useFocusEffect } from '@react-navigation/native';
import type { StackScreenProps } from '@Routes/params';
import { freeTheFoot } from '@Store/messageRoomStore';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { CategoryFilter, type Filter } from './Components/CategoryFilter';
import { WholeList } from './Components/WholeList';

export function Upcoming({ navigation }: StackScreenProps<'Upcoming'>): ReactNode {
  useFocusEffect(freeTheFoot);
  const upcoming = useUpcoming();
  const { occurrences } = upcoming;
  const [chosen, choose] = useState<{ filter: Filter } | null>(null);
  // When a category's last event goes, so does its filter.
  const filter = occurrences.some(({ categoryId }) => categoryId === chosen?.filter)
    ? chosen?.filter
    : undefined;
  const rows = useMemo(
    () => (filter === undefined ? upcoming.rows : inCategory(upcoming.rows, filter)),
    [upcoming.rows, filter],
  );
  return (
    <Screen testID="upcoming-screen" title="Upcoming" onBack={navigation.goBack}>
      {occurrences.length > 0 && (
        <CategoryFilter
          occurrences={occurrences}
          value={filter}
          onChange={(next) => choose({ filter: next })}
        />
      )}
      <Animated.View
        key={String(filter)}
        entering={chosen ? ROW_ENTERS : undefined}
        style={styles.list}
      >
        <WholeList upcoming={upcoming} rows={rows} />
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
