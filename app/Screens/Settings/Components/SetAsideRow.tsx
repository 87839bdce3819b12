import { IconRow } from '@Components/IconRow';
import { shareTextFile } from '@Services/calendarFiles';
import { showFailure } from '@Services/messages';
import { usePlanStore } from '@Store/planStore';
import { setAsideKeys, setAsideText } from '@Store/storage/setAside';
import type { ReactNode } from 'react';

const share = (): void =>
  void shareTextFile({
    name: 'planner-set-aside.json',
    mimeType: 'application/json',
    text: setAsideText(),
  }).catch(showFailure);

/** The way out for data that could not be read. It shows only when there is some. */
export function SetAsideRow(): ReactNode {
  // Data is set aside as the plan is written, so that is when to look again.
  const hasAny = usePlanStore(() => setAsideKeys().length > 0);
  if (!hasAny) return null;
  return (
    <IconRow
      icon="archive-outline"
      title="Save set-aside data"
      subtitle="What the app couldn't read, exactly as it was stored"
      onPress={share}
    />
  );
}
