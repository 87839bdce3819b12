import { type DateRange, exportCalendar } from '@Ics/export/exportCalendar';
import { isImportable } from '@Ics/parse/fileText';
import { occurrencesBetween } from '@Planner/repeat/occurrences';
import { shareTextFile } from '@Services/calendarFiles';
import { deviceContext } from '@Services/deviceContext';
import { showFailure, showNotice } from '@Services/messages';
import { usePlanStore } from '@Store/planStore';

/** Says nothing of success, since a cancelled share looks the same. */
export function shareCalendar(range?: DateRange): void {
  const { plan } = usePlanStore.getState();
  const events = range ? occurrencesBetween(plan, range.from, range.to) : plan.events;
  if (events.length === 0) return showNotice('There are no events to export.');

  const context = deviceContext();
  const text = exportCalendar(plan, context, range);
  if (!isImportable(text))
    showNotice(
      'This file is over 5 MB, too large to import again. For a backup, export date ranges.',
    );
  shareTextFile({
    name: `planner-${context.now.slice(0, 10)}.ics`,
    mimeType: 'text/calendar',
    text,
  }).catch(showFailure);
}
