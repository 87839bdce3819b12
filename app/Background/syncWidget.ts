import { expiryOf, type WidgetSnapshot, widgetSnapshot } from '@Planner/widgetSnapshot';
import { readNow } from '@Services/deviceTime';
import { homeWidget } from '@Services/homeWidget';
import { usePlanStore } from '@Store/planStore';
import { useSettings } from '@Store/settingsStore';
import { storedWidget } from '@Store/storage/storedWidget';

const lookOf = (snapshot: WidgetSnapshot | null): string =>
  JSON.stringify({ ...snapshot, writtenAt: null });

/** Redraws the widget if it would look different, and asks for an update when it next will. */
export async function syncWidget({ mustRedraw }: { mustRedraw: boolean }): Promise<void> {
  if (!homeWidget) return;
  const now = readNow();
  const { clockFormat } = useSettings.getState();
  const snapshot = widgetSnapshot(usePlanStore.getState().plan, { ...now, clockFormat });
  const isStale = mustRedraw || lookOf(snapshot) !== lookOf(storedWidget.read());
  if (isStale) await homeWidget.show(snapshot);
  await homeWidget.updateAt(expiryOf(snapshot, now.timeZone));
  // Last, so that a step which fails is tried again, and a full storage stops neither.
  if (isStale) storedWidget.write(snapshot);
}
