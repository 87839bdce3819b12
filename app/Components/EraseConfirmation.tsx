import { SPACE } from '@Constants/Theme';
import type { Point } from '@Planner/dial/layout/geometry';
import { isSamePlace, placeOf } from '@Store/tapStore';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONSENT = 'I understand that this cannot be undone';

interface Props {
  action: string;
  onConfirm: () => void;
}

/** A box to tick and then a button: two taps in two places, which no repeated tap can make. */
export function EraseConfirmation({ action, onConfirm }: Props): ReactNode {
  const [tick, setTick] = useState<{ place: Point | null } | null>(null);
  return (
    <>
      <Touchable
        role="checkbox"
        aria-label={CONSENT}
        aria-checked={!!tick}
        onPress={(event) => setTick(tick ? null : { place: placeOf(event) })}
        style={styles.consent}
      >
        <Icon name={tick ? 'checkbox' : 'square-outline'} tone={tick ? 'error' : 'muted'} />
        <Text style={styles.words}>{CONSENT}</Text>
      </Touchable>
      <Button
        kind="destructive"
        label={action}
        isDisabled={!tick}
        // As the sheet slides in, the box and then the button pass under the same finger.
        onPress={(event) => tick && !isSamePlace(tick.place, placeOf(event)) && onConfirm()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  consent: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, marginBottom: SPACE.md },
  words: { flex: 1 },
});
