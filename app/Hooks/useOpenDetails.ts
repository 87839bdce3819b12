import type { OccurrenceRef } from '@Planner/plan';
import { useNavigation } from '@react-navigation/native';

export function useOpenDetails({ eventId, originalStart }: OccurrenceRef): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Details', { eventId, originalStart });
}
