import { expiryOf, type WidgetSnapshot, widgetSnapshot } from '@Planner/widgetSnapshot';
import { readNow } from '@Services/deviceTime';
import { homeWidget } from '@Services/homeWidget';
import { usePlanStore } from '@Store/planStore';
import { useSettings } from '@Store/settingsStore';
import { storedWidget } from '@Store/storedWidget';

const lookOf = (snapshot: WidgetSnapshot | null): string =>
  JSON.stringify({ ...snapshot, writtenAt: null });

/** Redraws the widget if it would look different, and asks for an update when it next will. */
export async function syncWidget({ mustRedraw }: { mustRedraw: boolean }): Promise<void> {
  if (!homeWidget) return;
  const now = readNow();
  const { clockFormat } = useSettings.getState();
  const snapshot = widgetSnapshot(usePlanStore.getState().plan, { ...now, clockFormat });
  if (mustRedraw || lookOf(snapshot) !== lookOf(storedWidget.read())) {
    // Stored only once it is drawn, so that a drawing that fails is tried again.
    await homeWidget.show(snapshot);
    storedWidget.write(snapshot);
  }
  await homeWidget.updateAt(expiryOf(snapshot, now.timeZone));
}
