import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Section } from '@Components/Section';
import { Sheet } from '@Components/Sheet';
import { Text } from '@Components/Text';
import type { ImportResult } from '@Ics/importCalendar';
import type { Remark } from '@Ics/parse/entries';
import { type ReactNode, useState } from 'react';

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
  const named = titles.slice(0, MOST_TITLES_NAMED).map((title) => `“${title}”`);
  const more = titles.length > named.length ? ` and ${titles.length - named.length} more` : '';
  return `${named.join(', ')}${more}`;
}

interface Props {
  result: ImportResult;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ImportPreview({ result, onConfirm, onCancel }: Props): ReactNode {
  const { added, updated, simplified, skipped, overwritten, removed } = result;
  return (
    <Sheet title="Import this calendar?" onDismiss={onCancel}>
      <Text>{`${added} new, ${updated} updated, ${simplified.length} simplified, ${skipped.length} skipped`}</Text>
      {overwritten.length > 0 && (
        <Banner
          message={`The file has a different version of ${listed(overwritten)}. Any changes that you made there will be replaced.`}
        />
      )}
      {removed.length > 0 && (
        <Banner
          message={`Cancelled in the file, and so removed from your plan: ${listed(removed)}.`}
        />
      )}
      <Remarks title="Simplified" remarks={simplified} />
      <Remarks title="Skipped" remarks={skipped} />
      {added + updated > 0 && <Button label="Confirm" onPress={onConfirm} />}
      <Button kind="link" label="Cancel" onPress={onCancel} />
    </Sheet>
  );
}
