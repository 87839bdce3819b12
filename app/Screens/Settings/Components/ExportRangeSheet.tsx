import { Button } from '@Components/Button';
import { PickerField } from '@Components/PickerField';
import { Sheet } from '@Components/Sheet';
import type { DateRange } from '@Ics/export/exportCalendar';
import { toDayId } from '@Planner/time/days';
import { useToday } from '@Store/clockStore';
import { type ReactNode, useState } from 'react';

interface Props {
  onExport: (range: DateRange) => void;
  onClose: () => void;
}

export function ExportRangeSheet({ onExport, onClose }: Props): ReactNode {
  const today = useToday();
  const [first, setFirst] = useState(today);
  const [last, setLast] = useState(today + 6);
  const error = last < first ? 'The last day cannot be before the first.' : undefined;

  const share = (): void => {
    if (error) return;
    onClose();
    onExport({ from: toDayId(first), to: toDayId(last + 1) });
  };
  return (
    <Sheet title="Export a date range" onDismiss={onClose}>
      <PickerField label="From" mode="date" value={first} onChange={setFirst} />
      <PickerField label="To" mode="date" value={last} onChange={setLast} error={error} />
      <Button label="Export" onPress={share} />
    </Sheet>
  );
}
