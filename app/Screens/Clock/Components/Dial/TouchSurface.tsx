import { HANDLE_TARGET } from '@Planner/dial/touch/handles';
import type { DialScene } from '@Planner/dial/touch/scene';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useDialGesture } from '../../touch/useDialGesture';
import { useDialSurroundings } from '../../touch/useDialState';
import { useTouchSurface } from '../../touch/useTouchSurface';
import { centredOn } from './placement';

const CENTRE = { x: 0, y: 0 };

interface Props {
  scene: DialScene;
  size: number;
  /** The dial's drawing, `size` dp square. */
  children: ReactNode;
}

/** Takes the dial's touches. It overhangs the dial's square, as the handles' targets do. */
export function TouchSurface({ scene, size, children }: Props): ReactNode {
  const surface = useTouchSurface();
  const surfaceSize = (scene.ring.outer + HANDLE_TARGET) * 2;
  const gesture = useDialGesture(scene, surfaceSize);
  useDialSurroundings(scene.arcs);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID="dial-surface"
        collapsable={false}
        ref={surface}
        style={centredOn(CENTRE, surfaceSize)}
      >
        <View style={centredOn(CENTRE, size)}>{children}</View>
      </View>
    </GestureDetector>
  );
}
