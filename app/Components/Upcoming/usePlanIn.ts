import { newSlotAt } from '@Planner/editor/newSlot';
import { clipTo, type Span } from '@Planner/time/days';
import { useNavigation } from '@react-navigation/native';

const STEP_MINUTES = 5;

/** Opens the editor on a slot at the start of a gap: on a five-minute mark, if that leaves room. */
export function usePlanIn({ startMinute, endMinute }: Span): () => void {
  const navigation = useNavigation();
  const mark = Math.ceil(startMinute / STEP_MINUTES) * STEP_MINUTES;
  const slot = newSlotAt(endMinute - mark >= STEP_MINUTES ? mark : startMinute);
  return () =>
    navigation.navigate('Editor', { mode: 'new', span: clipTo(slot, { startMinute, endMinute }) });
}
