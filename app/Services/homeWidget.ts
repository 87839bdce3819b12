import identity from '@Constants/identity.json';
import type { WidgetSnapshot } from '@Planner/widgetSnapshot';
import { drawWidget } from '@Widget/drawWidget';
import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

export interface HomeWidget {
  /** Redraws every copy on the home screen. */
  show: (snapshot: WidgetSnapshot) => Promise<void>;
  /** Asks the system for one update at an instant, in place of any that was asked for before. */
  updateAt: (instantMs: number) => Promise<void>;
  /** Must be called as the bundle loads: the system may start it for the update alone. */
  onUpdate: (work: () => Promise<unknown>) => void;
}

/** `modules/widget-support`. */
interface WidgetSupport {
  updateAt: (instantMs: number) => Promise<void>;
}

const androidWidget: HomeWidget = {
  show: (snapshot) =>
    requestWidgetUpdate({
      widgetName: identity.widgetName,
      renderWidget: () => drawWidget(snapshot),
    }),
  updateAt: async (instantMs) =>
    requireOptionalNativeModule<WidgetSupport>('WidgetSupport')?.updateAt(instantMs),
  onUpdate: (work) => registerWidgetTaskHandler(async () => void (await work())),
};

export const homeWidget: HomeWidget | null = Platform.OS === 'android' ? androidWidget : null;
