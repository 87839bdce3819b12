import { readNow } from '@Services/deviceTime';
import { showPlanInZone } from '@Store/planStore';

import { attempt } from './attempt';
import { syncReminders } from './syncReminders';
import { syncWidget } from './syncWidget';

let lastRun: Promise<unknown> = Promise.resolve();

/** Brings the widget and the reminders up to date, after any run under way. Never rejects. */
export function syncDevice({ mustRedraw = false } = {}): Promise<boolean> {
  const run = lastRun.then(async () => {
    // With no screen the app's clock is not running, and the device may have travelled.
    await attempt(() => showPlanInZone(readNow().timeZone));
    const isWidgetRight = await attempt(() => syncWidget({ mustRedraw }));
    return (await syncReminders()) && isWidgetRight;
  });
  lastRun = run;
  return run;
}
