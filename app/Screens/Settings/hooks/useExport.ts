import type { DateRange } from '@Ics/export/exportCalendar';
import { shareTextFile } from '@Services/calendarFiles';
import { deviceContext } from '@Services/deviceContext';
import { showFailure, showNotice } from '@Services/messages';
import { usePlanStore } from '@Store/planStore';

import { type Job, useJob } from './useJob';

interface Export {
  job: Job | null;
  start: (range?: DateRange) => void;
  cancel: () => void;
}

/** Says nothing of success, since a cancelled share looks the same. */
function share(texts: string[], today: string): void {
  if (!texts[0]?.includes('\nBEGIN:VEVENT')) return showNotice('There are no events to export.');
  const { length } = texts;
  if (length > 1) showNotice(`This export is ${length} files. Keep them all to restore your plan.`);
  const files = texts.map((text, index) => ({
    name: `planner-${today}${length > 1 ? `-${index + 1}-of-${length}` : ''}.ics`,
    mimeType: 'text/calendar',
    text,
  }));
  shareTextFile(...files).catch(showFailure);
}

export function useExport(): Export {
  const { job, run, cancel } = useJob();
  const start = (range?: DateRange): void =>
    void run(async ({ exportFiles }, pacing) => {
      const context = deviceContext();
      const texts = await exportFiles(usePlanStore.getState().plan, context, range, pacing);
      if (!pacing.signal?.aborted) share(texts, context.now.slice(0, 10));
    });
  return { job, start, cancel };
}
