import { attempt } from './attempt';
import { syncReminders } from './syncReminders';
import { syncWidget } from './syncWidget';

let lastRun: Promise<unknown> = Promise.resolve();

/** Brings the widget and the reminders up to date, after any run under way. Never rejects. */
export function syncDevice({ mustRedraw = false } = {}): Promise<boolean> {
  const run = lastRun.then(async () => {
    const isWidgetRight = await attempt(() => syncWidget({ mustRedraw }));
    return (await syncReminders()) && isWidgetRight;
  });
  lastRun = run;
  return run;
}
