import { widgetSnapshotSchema } from '@Planner/widgetSnapshot';

import { storedValue } from './storedValue';

/** What the widget was last drawn from. */
export const storedWidget = storedValue('widget', widgetSnapshotSchema.nullable(), null);
