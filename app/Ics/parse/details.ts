import { colord, extend } from 'colord';
import names from 'colord/plugins/names';

import { colorSchema, LIMITS } from '../../Planner/plan';
import { exactTextSchema, OWN_PROPERTY, plainText, readOwn } from '../ownProperties';
import { damagedLine, type EventLines } from './eventLines';
import { type Line, orUndefined } from './ical';
import type { Warn } from './stamps';
import { textOf, textsOf, withoutMarkup } from './text';

extend([names]);

/** What a file says about an event besides its times. What it does not say is undefined. */
export interface FileDetails {
  title: string | undefined;
  location: string | undefined;
  notes: string | undefined;
  categoryName: string | undefined;
  color: string | undefined;
  /** The fields that were cut to their limits. */
  shortened: string[];
}

function colorOf(lines: EventLines): string | undefined {
  const written = lines.first(OWN_PROPERTY.color)?.value;
  const own = written && colorSchema.safeParse(written).data;
  const named = lines.first('color')?.value.trim();
  if (own) return own;
  if (!named || !colord(named).isValid()) return undefined;
  return colord(named).alpha(1).toHex().toUpperCase();
}

/** In this app's own files, text is just what the user typed. */
export function readDetails(lines: EventLines, isOwn: boolean, warn: Warn): FileDetails {
  const exact = readOwn(exactTextSchema, lines.first(OWN_PROPERTY.exactText));
  const shortened: string[] = [];

  const restored = (name: string, text: string): string => {
    // If another app has since changed the standard property, the exact copy is out of date.
    const original = exact?.[name];
    if (original !== undefined && plainText(original).trim() === text.trim()) return original;
    if (isOwn) return plainText(text);
    return plainText(name === 'description' ? withoutMarkup(text) : text).trim();
  };
  const readAll = (line: Line, read: (line: Line) => string[]): string[] => {
    const texts = orUndefined(() => read(line).map((text) => restored(line.name, text)));
    if (!texts) warn(damagedLine(line.value));
    return texts ?? [];
  };
  const within = (limit: number, field: string, text: string, isCut = false): string => {
    const kept = text.length > limit ? [...text].slice(0, limit).join('') : text;
    if (kept !== text || isCut) shortened.push(field);
    return kept;
  };
  const field = (name: string, label: string, limit: number): string | undefined => {
    const line = lines.first(name);
    const [text] = line ? readAll(line, (one) => [textOf(one)]) : [];
    return text && within(limit, label, text, lines.cut.has(name));
  };

  const title = field('summary', 'title', LIMITS.titleLength);
  const categoryName = lines
    .all('categories')
    .flatMap((line) => readAll(line, textsOf))
    .find((name) => name.trim() !== '' && !name.includes('://'));
  return {
    title: title?.trim() ? title : undefined,
    location: field('location', 'location', LIMITS.locationLength),
    notes: field('description', 'notes', LIMITS.notesLength),
    categoryName: categoryName && within(LIMITS.categoryNameLength, 'category', categoryName),
    color: colorOf(lines),
    shortened,
  };
}
