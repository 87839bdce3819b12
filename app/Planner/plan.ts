import { z } from 'zod';

import { sourceSchema } from './source';
import type { Span, WallClock } from './time/days';

export const LIMITS = {
  titleLength: 120,
  locationLength: 200,
  notesLength: 5000,
  categoryNameLength: 40,
  reminderMinutes: 1440,
} as const;

export const FREQUENCIES = [
  'daily',
  'weekdays',
  'weekly',
  'biweekly',
  'monthly',
  'yearly',
] as const;

// These schemas are the stored format. They check shape alone, so that a limit which is tightened
// later never makes a stored plan unreadable; `validation.ts` holds the limits.
const DAY_PATTERN = '[1-9]\\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])';
export const dayIdSchema = z.string().regex(new RegExp(`^${DAY_PATTERN}$`));
export const wallClockSchema = z
  .string()
  .regex(new RegExp(`^${DAY_PATTERN}T([01]\\d|2[0-3]):[0-5]\\d$`));
export const colorSchema = z.string().regex(/^#[\da-f]{6}$/i);

const recurrenceSchema = z.object({
  freq: z.enum(FREQUENCIES),
  endType: z.enum(['never', 'until', 'count']),
  until: dayIdSchema.nullable(),
  count: z.int().nullable(),
  /** For weekly and biweekly: 1 is Monday and 7 is Sunday. Absent means the first day's weekday. */
  days: z.array(z.int().min(1).max(7)).optional(),
});

export const reminderSchema = z.object({
  offsetMinutes: z.int(),
  delivery: z.enum(['notification', 'alarm']),
});

const detailsSchema = z.object({
  title: z.string(),
  startAt: wallClockSchema,
  endAt: wallClockSchema,
  categoryId: z.string().nullable(),
  color: colorSchema,
  location: z.string(),
  notes: z.string(),
  reminder: reminderSchema.nullable(),
});

export const draftSchema = detailsSchema.extend({ recurrence: recurrenceSchema.nullable() });

export const eventSchema = draftSchema.extend({
  id: z.string(),
  /** Shared by the parts of a split series. Read it through `seriesIdOf`. */
  seriesId: z.string().optional(),
  /** The calendar-file UID that this event came from. */
  icsUid: z.string().nullable(),
  source: sourceSchema.optional(),
  /** The zone whose clock its times, rule days and ending are on. Absent means the wall clock. */
  timeZone: z.string().optional(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export const exceptionSchema = z.object({
  eventId: z.string(),
  /** Matched by its date alone. */
  originalStart: wallClockSchema,
  kind: z.enum(['deleted', 'modified']),
  /** Only what differs from the series. The start and the end go together. */
  override: detailsSchema.partial().nullable(),
  /** The zone whose clock the override's times are on. Absent means the wall clock. */
  timeZone: z.string().optional(),
});

export const categorySchema = z.object({
  id: z.string(),
  name: z.string(),
  color: colorSchema,
  sortOrder: z.int(),
});

export type Frequency = (typeof FREQUENCIES)[number];
export type Recurrence = z.infer<typeof recurrenceSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
/** What one occurrence can have of its own. */
export type EventDetails = z.infer<typeof detailsSchema>;
/** Everything that the user decides about an event. */
export type EventDraft = z.infer<typeof draftSchema>;
export type PlannerEvent = z.infer<typeof eventSchema>;
export type SeriesException = z.infer<typeof exceptionSchema>;
export type Category = z.infer<typeof categorySchema>;

/** Never changed in place: every rule returns a new plan that shares what it left alone. */
export interface Plan {
  events: PlannerEvent[];
  exceptions: SeriesException[];
  categories: Category[];
  /** The device's zone, in which events that have a zone of their own are shown. Never stored. */
  timeZone?: string;
}

/** Names the series as the user sees it. Parts that were split in format 1 share only a UID. */
export const seriesIdOf = (event: PlannerEvent): string =>
  event.seriesId ?? event.icsUid ?? event.id;

export interface OccurrenceRef {
  eventId: string;
  originalStart: WallClock;
}

export interface Occurrence extends OccurrenceRef, EventDraft, Span {}

/** What the rules would otherwise have to ask the device. */
export interface Context {
  now: WallClock;
  timeZone: string;
  newId: () => string;
}

export type Scope = 'this' | 'following' | 'all';
