import { storage } from '@Services/storage';
import { openPlan, usePlanStore } from '@Store/planStore';
import { reloadSettings } from '@Store/settingsStore';

import { anEvent } from './plans';

export const dump = () =>
  Object.fromEntries(storage.getAllKeys().map((key) => [key, storage.getString(key)]));

const sizeOf = (entries) => Object.entries(entries).flat().join('').length;

export function fillWith(entries) {
  storage.clearAll();
  for (const [key, value] of Object.entries(entries)) storage.set(key, value);
}

export function launchWith(entries) {
  fillWith(entries);
  openPlan();
  reloadSettings();
}

/** The store's plan, without the zone that is never stored. */
export function planInMemory() {
  const { events, exceptions, categories } = usePlanStore.getState().plan;
  return { events, exceptions, categories };
}

/** As a browser does, refuses a write that would hold over `room` characters more than now. */
export function leaveRoom(room) {
  const [set, quota] = [storage.set, sizeOf(dump()) + room];
  return jest.spyOn(storage, 'set').mockImplementation((key, value) => {
    if (sizeOf({ ...dump(), [key]: value }) > quota) throw new Error('QuotaExceededError');
    set(key, value);
  });
}

/** What storage held after each write or removal that `work` made: what a kill could leave. */
export function momentsOf(work) {
  const moments = [];
  const listener = storage.addOnValueChangedListener(() => moments.push(dump()));
  work();
  listener.remove();
  return moments;
}

export const manyEvents = (count, more = {}) =>
  Array.from({ length: count }, (_, index) =>
    anEvent(`Event ${index}`, '2026-03-02T10:00', '11:00', more),
  );

/** Deletions of `count` days in a row of a daily series at 10:00. */
export const manyExceptions = (eventId, firstDay, count) =>
  Array.from({ length: count }, (_, index) => ({
    eventId,
    originalStart: `${new Date(Date.parse(firstDay) + index * 86_400_000).toISOString().slice(0, 10)}T10:00`,
    kind: 'deleted',
    override: null,
  }));
