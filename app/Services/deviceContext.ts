import type { Context } from '@Planner/plan';
import { toWallClock } from '@Planner/time/days';
import { randomUUID } from 'expo-crypto';

import { readNow } from './deviceTime';

export function deviceContext(): Context {
  const { minute, timeZone } = readNow();
  return { now: toWallClock(minute), timeZone, newId: randomUUID };
}
