import { Button } from '@Components/Button';
import { IconRow } from '@Components/IconRow';
import { Section } from '@Components/Section';
import { SPACE } from '@Constants/Theme';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useExport } from '../hooks/useExport';
import { useImport } from '../hooks/useImport';
import type { Job } from '../hooks/useJob';
import { ExportRangeSheet } from './ExportRangeSheet';
import { ImportPreview } from './ImportPreview';
import { JobProgress } from './JobProgress';

interface WorkingProps {
  label: string;
  job: Job;
  onCancel: () => void;
}

function Working({ label, job, onCancel }: WorkingProps): ReactNode {
  return (
    <>
      {/* Cancel takes the tapped row's place, which is sure to be in sight. */}
      <View style={styles.row}>
        <View style={styles.label}>
          <Button isBusy kind="secondary" label={label} onPress={onCancel} />
        </View>
        {job.isSlow && <Button kind="link" label="Cancel" onPress={onCancel} />}
      </View>
      {job.isSlow && <JobProgress share={job.share} />}
    </>
  );
}

export function CalendarFileSection(): ReactNode {
  const importing = useImport();
  const exporting = useExport();
  const [isChoosingRange, setChoosingRange] = useState(false);
  return (
    <Section title="Calendar files">
      {importing.job && !importing.preview ? (
        <Working label="Reading the calendar…" job={importing.job} onCancel={importing.cancel} />
      ) : (
        <IconRow
          icon="download-outline"
          title="Import .ics"
          subtitle="From Google, Outlook, Apple or a backup"
          onPress={importing.start}
        />
      )}
      {exporting.job ? (
        <Working label="Writing the calendar…" job={exporting.job} onCancel={exporting.cancel} />
      ) : (
        <IconRow
          icon="share-outline"
          title="Export .ics"
          subtitle="All your events, to share or back up"
          onPress={() => exporting.start()}
        />
      )}
      <IconRow
        icon="calendar-outline"
        title="Export a date range"
        onPress={() => setChoosingRange(true)}
      />
      {importing.preview && (
        <ImportPreview
          result={importing.preview}
          allDates={importing.allDates}
          job={importing.job}
          onAllDates={importing.chooseAllDates}
          onConfirm={importing.confirm}
          onCancel={importing.cancel}
        />
      )}
      {isChoosingRange && (
        <ExportRangeSheet onExport={exporting.start} onClose={() => setChoosingRange(false)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
});
