import type { DialEffect, DialEvent } from '@Planner/dial/touch/dialState';
import { REST_MS } from '@Planner/dial/touch/drag';
import { toTimes } from '@Planner/time/days';
import { useNavigation } from '@react-navigation/native';
import { haptics } from '@Services/haptics';
import { askEditScope } from '@Store/actions/occurrenceActions';
import { tellDial } from '@Store/dialStore';
import { noteDrag } from '@Store/settingsStore';
import { useMemo } from 'react';

import { followDrop, saveDrop } from './drops';

type Dispatch = (event: DialEvent) => void;

const afterPaint = (work: () => void): void => void requestAnimationFrame(() => setTimeout(work));

/** Steps the dial's state machine, and does what each step asks for. */
export function useDispatch(): Dispatch {
  const navigation = useNavigation();
  return useMemo(() => {
    const dispatch: Dispatch = (event) => tellDial(event).forEach(perform);

    function perform(effect: DialEffect): void {
      switch (effect.type) {
        case 'haptic':
          return haptics[effect.haptic]();
        case 'open': {
          const { eventId, originalStart } = effect.occurrence;
          return navigation.navigate('Details', { eventId, originalStart });
        }
        case 'create': {
          const { span, isSwept } = effect;
          return navigation.navigate('Editor', { mode: 'new', span, isSwept });
        }
        case 'awaitRest':
          return void setTimeout(
            () => dispatch({ type: 'rest', sinceMs: effect.sinceMs }),
            REST_MS,
          );
        case 'askScope': {
          const [{ occurrence, to }] = effect.drop.moves;
          return void askEditScope(occurrence, toTimes(to)).then((scope) =>
            dispatch({ type: 'answer', scope }),
          );
        }
        case 'save': {
          const save = (): void =>
            dispatch({ type: 'saved', key: saveDrop(effect.drop, effect.scope) });
          followDrop(effect.drop);
          if (!effect.isDragged) return save();
          // The drop is drawn first, since writing it can take longer than a frame.
          return afterPaint(() => {
            noteDrag();
            save();
          });
        }
      }
    }
    return dispatch;
  }, [navigation]);
}
