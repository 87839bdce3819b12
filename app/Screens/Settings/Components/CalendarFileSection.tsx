import { Button } from '@Components/Button';
import { IconRow } from '@Components/IconRow';
import { Section } from '@Components/Section';
import { type ReactNode, useState } from 'react';

import { shareCalendar } from '../hooks/shareCalendar';
import { useImport } from '../hooks/useImport';
import { ExportRangeSheet } from './ExportRangeSheet';
import { ImportPreview } from './ImportPreview';

export function CalendarFileSection(): ReactNode {
  const { isReading, preview, start, confirm, cancel } = useImport();
  const [isChoosingRange, setChoosingRange] = useState(false);
  return (
    <Section title="Calendar files">
      {isReading ? (
        <Button isBusy kind="secondary" label="Reading the calendar…" onPress={start} />
      ) : (
        <IconRow
          icon="download-outline"
          title="Import .ics"
          subtitle="From Google, Outlook, Apple or a backup"
          onPress={start}
        />
      )}
      <IconRow
        icon="share-outline"
        title="Export .ics"
        subtitle="All your events, to share or back up"
        onPress={() => shareCalendar()}
      />
      <IconRow
        icon="calendar-outline"
        title="Export a date range"
        onPress={() => setChoosingRange(true)}
      />
      {preview && <ImportPreview result={preview} onConfirm={confirm} onCancel={cancel} />}
      {isChoosingRange && <ExportRangeSheet onClose={() => setChoosingRange(false)} />}
    </Section>
  );
}
