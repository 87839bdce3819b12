import { IconRow } from '@Components/IconRow';
import { shareTextFile } from '@Services/calendarFiles';
import { showFailure } from '@Services/messages';
import { setAsideText, useSetAside } from '@Store/storage/setAside';
import type { ReactNode } from 'react';

const share = (): void =>
  void shareTextFile({
    name: 'planner-set-aside.json',
    mimeType: 'application/json',
    text: setAsideText(),
  }).catch(showFailure);

/** The way out for data that could not be read. It shows only when there is some. */
export function SetAsideRow(): ReactNode {
  const hasAny = useSetAside((setAside) => setAside.hasAny);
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
