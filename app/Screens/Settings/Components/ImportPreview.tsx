import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Section } from '@Components/Section';
import { Sheet } from '@Components/Sheet';
import { Text } from '@Components/Text';
import type { ImportResult } from '@Ics/importCalendar';
import type { Remark } from '@Ics/parse/entries';
import { formatCount } from '@Planner/text/format';
import { SwitchRow } from '@Screens/Editor/Components/SwitchRow';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Job } from '../hooks/useJob';
import { JobProgress } from './JobProgress';

const REMARKS_AT_A_TIME = 50;
const REMARKS_AT_FIRST = 3;
const MOST_TITLES_NAMED = 3;

function Remarks({ title, remarks }: { title: string; remarks: Remark[] }): ReactNode {
  const [shown, setShown] = useState(REMARKS_AT_FIRST);
  if (remarks.length === 0) return null;
  return (
    <Section title={title}>
      {remarks.slice(0, shown).map((remark, index) => (
        <Text key={index} variant="detail" tone="muted">
          <Text variant="label">{remark.title.slice(0, 120)}</Text>: {remark.reason}
        </Text>
      ))}
      {remarks.length > shown && (
        <Button
          kind="link"
          label={`Show more (${remarks.length - shown} left)`}
          onPress={() => setShown(shown + REMARKS_AT_A_TIME)}
        />
      )}
    </Section>
  );
}

function listed(titles: string[]): string {
  const different = [...new Set(titles)];
  const named = different.slice(0, MOST_TITLES_NAMED).map((title) => `“${title}”`);
  const more =
    different.length > named.length ? ` and ${different.length - named.length} more` : '';
  return `${named.join(', ')}${more}`;
}

/** What confirming would change besides adding events. */
function cautionsOf({ overwritten, removed, recoloured, file }: ImportResult): string[] {
  return [
    file && `This is file ${file[0]} of ${file[1]}. Import them all, in any order.`,
    overwritten.length > 0 &&
      `The file has a different version of ${listed(overwritten)}. Any changes that you made there will be replaced.`,
    removed.length > 0 &&
      `Cancelled in the file, and so removed from your plan: ${listed(removed)}.`,
    recoloured.length > 0 && `The file’s category colours replace yours for ${listed(recoloured)}.`,
  ].filter((caution) => typeof caution === 'string');
}

interface Props {
  result: ImportResult;
  allDates: boolean;
  /** While the preview is worked out again. */
  job: Job | null;
  onAllDates: (allDates: boolean) => void;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ImportPreview({
  result,
  allDates,
  job,
  onAllDates,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const { added, updated, unchanged, simplified, skipped, warnings, removed } = result;
  const hasAnything = added + updated + removed.length > 0;
  return (
    <Sheet title={hasAnything ? 'Import this calendar?' : 'Nothing to import'} onDismiss={onCancel}>
      <Text>{`${added} new, ${updated - unchanged} updated, ${simplified.length} simplified, ${skipped.length} skipped`}</Text>
      {unchanged > 0 && (
        <Text variant="detail" tone="muted">
          {`${formatCount(unchanged, 'event')} unchanged since your last import. Your own edits stay.`}
        </Text>
      )}
      {cautionsOf(result).map((caution) => (
        <Banner key={caution} message={caution} />
      ))}
      <Remarks title="Warnings" remarks={warnings} />
      <Remarks title="Skipped" remarks={skipped} />
      <Remarks title="Simplified" remarks={simplified} />
      {/* Below the lists, so that it stays under the finger when they change. */}
      {result.hasMoreDates && (
        <View>
          <SwitchRow label="Bring in all their dates" value={allDates} onChange={onAllDates} />
          <Text variant="detail" tone="muted">
            A repeat on chosen weekdays becomes one series. Any other gives its dates from a month
            back to two years ahead, at most 1,000 each.
          </Text>
        </View>
      )}
      {job?.isSlow && <JobProgress share={job.share} />}
      {hasAnything && <Button label="Confirm" isBusy={job !== null} onPress={onConfirm} />}
      <Button kind="link" label="Cancel" onPress={onCancel} />
    </Sheet>
  );
}
