import { z } from 'zod';

import { categorySchema } from '../Planner/plan';
import { sourceSchema } from '../Planner/source';
import { type Line, orUndefined, parseText } from './parse/ical';

/** What this app adds to a file, so that a backup comes back whole. Other apps ignore them. */
export const OWN_PROPERTY = {
  /** On the calendar, and the mark of this app's files. It holds `contentsSchema`. */
  contents: 'x-planner-categories',
  record: 'x-planner-record',
  color: 'x-planner-color',
  delivery: 'x-planner-delivery',
  /** Text that the standard properties cannot hold, such as control characters. */
  exactText: 'x-planner-exact-text',
  /** In format 1, on the first part of a split series: the parts that the file leaves out. */
  otherParts: 'x-planner-other-parts',
  /** In format 1, on a later part of a split series: the UID of the first part. */
  origin: 'x-planner-origin',
} as const;

export const FILE_FORMAT = 2;

const idsSchema = z.array(z.string());

export const contentsSchema = z.object({
  format: z.number().default(1),
  /** False in the export of a date range, which lists only the categories that it uses. */
  isComplete: z.boolean(),
  categories: z.array(categorySchema),
  /** The ids of events that belong to this file's series but are not in it. An import spares them. */
  otherParts: idsSchema.default([]),
  /** Series too large for one file, with the rule days whose edited occurrences this one holds. */
  pieces: z
    .array(z.object({ id: z.string(), from: z.number().optional(), before: z.number().optional() }))
    .default([]),
  /** Its number, and how many files the export has. */
  file: z.tuple([z.number(), z.number()]).optional(),
});

export type Contents = z.infer<typeof contentsSchema>;

/** The fields of a stored event that the standard properties do not give. */
const recordSchema = z.object({
  /** Absent if it is the UID. */
  id: z.string().optional(),
  icsUid: z.string().optional(),
  seriesId: z.string().optional(),
  source: sourceSchema.optional(),
  /** Its rule's weekdays are chosen days, even if they are its own weekday or Monday to Friday. */
  hasDays: z.boolean().optional(),
});

export type OwnRecord = z.infer<typeof recordSchema>;

export interface OwnEvent extends OwnRecord {
  otherParts: string[];
  origin: string | undefined;
}

export const exactTextSchema = z.record(z.string(), z.string());

/** The JSON value of one of these properties, unless another app has mangled it. */
export const readOwn = <Value>(
  schema: z.ZodType<Value>,
  line: Line | undefined,
): Value | undefined => line && orUndefined(() => schema.parse(JSON.parse(parseText(line.value))));

export function readOwnEvent(lineNamed: (name: string) => Line | undefined): OwnEvent {
  const origin = lineNamed(OWN_PROPERTY.origin);
  return {
    ...readOwn(recordSchema, lineNamed(OWN_PROPERTY.record)),
    otherParts: readOwn(idsSchema, lineNamed(OWN_PROPERTY.otherParts)) ?? [],
    origin: origin && parseText(origin.value),
  };
}

const UNWRITABLE = /[\0-\b\v\f\x0e-\x1f\x7f\ud800-\udfff]/gu;

/** Text as a standard property holds it. */
export const plainText = (text: string): string =>
  text.replace(/\r\n?/g, '\n').replace(UNWRITABLE, '');
