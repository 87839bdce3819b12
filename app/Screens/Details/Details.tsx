import { MissingEvent } from '@Components/MissingEvent';
import { Screen } from '@Components/Screen';
import { METRICS, SPACE } from '@Constants/Theme';
import type { Occurrence } from '@Planner/plan';
import { findOccurrence } from '@Planner/repeat/occurrences';
import type { StackScreenProps } from '@Routes/params';
import { confirmAndDelete } from '@Store/actions/occurrenceActions';
import { usePlan } from '@Store/planStore';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionBar } from './Components/ActionBar';
import { Countdown } from './Components/Countdown';
import { Facts } from './Components/Facts';
import { Headline } from './Components/Headline';

export function Details({ navigation, route }: StackScreenProps<'Details'>): ReactNode {
  // Kept on the screen while it closes, rather than announcing that the event is missing.
  const [deleting, setDeleting] = useState<Occurrence | null>(null);
  const occurrence = findOccurrence(usePlan(), route.params) ?? deleting;
  const goBack = (): void => navigation.goBack();

  const openEditor = (mode: 'edit' | 'duplicate'): void =>
    navigation.navigate('Editor', { mode, occurrence: route.params });
  const remove = async (doomed: Occurrence): Promise<void> => {
    setDeleting(doomed);
    if (await confirmAndDelete(doomed)) goBack();
    else setDeleting(null);
  };

  return (
    <Screen testID="details-screen" title="Details" onBack={goBack}>
      {occurrence ? (
        <>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <Headline occurrence={occurrence} />
            <Countdown span={occurrence} />
            <Facts occurrence={occurrence} />
          </ScrollView>
          <ActionBar
            onDelete={() => void remove(occurrence)}
            onDuplicate={() => openEditor('duplicate')}
            onEdit={() => openEditor('edit')}
          />
        </>
      ) : (
        <MissingEvent onLeave={goBack} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.xl, padding: METRICS.gutter } });
