import { METRICS, MOTION } from '@Constants/Theme';
import type { Notice } from '@Services/messages';
import { useMessageRoom } from '@Store/messageRoomStore';
import { lastChange } from '@Store/planStore';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/shallow';

import { MessageBar, usualHeight } from './MessageBar';
import { messagePlace } from './messagePlace';

const WHOLE_WINDOW = { top: 0, bottom: 0 };

/** The app's one message. */
export function MessageHost(): ReactNode {
  // The library's own fade-out would clear a message that arrives while it runs.
  return <FlashMessage animated={false} position={WHOLE_WINDOW} MessageComponent={PlacedMessage} />;
}

function PlacedMessage({ message }: MessageComponentProps): ReactNode {
  const notice = message as Notice;
  const insets = useSafeAreaInsets();
  const floorY = useWindowDimensions().height - insets.bottom;
  const usual = usualHeight(notice);
  const [measured, setMeasured] = useState({ usual, height: usual });
  const height = measured.usual === usual ? measured.height : usual;
  const { edge, distance, minHeight } = useMessageRoom(
    useShallow(({ room, hasFootBar, finger }) => {
      const fingerY = finger && finger.step === lastChange() ? finger.y : null;
      return messagePlace({ height, floorY, room, hasFootBar, fingerY });
    }),
  );

  return (
    <View style={[styles.place, { [edge]: insets[edge] + distance }]}>
      <Animated.View entering={FadeIn.duration(MOTION.quickMs)}>
        <MessageBar
          notice={notice}
          minHeight={minHeight}
          onContentHeight={(content) => setMeasured({ usual, height: content })}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: METRICS.gutter, right: METRICS.gutter },
});
