import { z } from 'zod';

import { categorySchema } from '../Planner/plan';
import { orUndefined } from './parse/jcal';

/** What this app adds to a file, so that a backup comes back whole. Other apps ignore them. */
export const OWN_PROPERTY = {
  categories: 'x-planner-categories',
  color: 'x-planner-color',
  delivery: 'x-planner-delivery',
  /** Text that the standard properties cannot hold, such as control characters. */
  exactText: 'x-planner-exact-text',
  /** The UIDs of the other parts of a split series, which an import of this part must spare. */
  otherParts: 'x-planner-other-parts',
  /** On a later part of a split series, the UID of the first part. */
  origin: 'x-planner-origin',
} as const;

export const categoryListSchema = z.object({
  /** False in the export of a date range, which lists only those that it uses. */
  isComplete: z.boolean(),
  categories: z.array(categorySchema),
});

export type CategoryList = z.infer<typeof categoryListSchema>;

export const exactTextSchema = z.record(z.string(), z.string());
export const otherPartsSchema = z.array(z.string());

/** The JSON value of one of these properties, unless another app has mangled it. */
export const readOwn = <Value>(schema: z.ZodType<Value>, json: unknown): Value | undefined =>
  typeof json === 'string' ? orUndefined(() => schema.parse(JSON.parse(json))) : undefined;

const UNWRITABLE = /[\0-\b\v\f\x0e-\x1f\x7f\ud800-\udfff]/gu;

/** Text as a standard property holds it. */
export const plainText = (text: string): string =>
  text.replace(/\r\n?/g, '\n').replace(UNWRITABLE, '').trim();
