import { otherPartsSchema, OWN_PROPERTY, readOwn } from '../ownProperties';
import { type FileDetails, readDetails } from './details';
import {
  type Component,
  parseComponent,
  parseProperty,
  propertiesNamed,
  propertyNamed,
  textOf,
} from './jcal';
import { orUndefined } from './jcal';
import { readRule, type RuleReading } from './rules';
import { type Stamp, stampsOf } from './stamps';
import { readTiming, type Timing } from './timing';
import type { Zone, ZoneFinder } from './zones';

export const UNTITLED = 'Untitled';

/** Something the preview tells the user about an event, named by the file's own UID and title. */
export interface Remark {
  uid: string;
  title: string;
  reason: string;
}

/** One VEVENT. */
export interface Entry extends FileDetails {
  uid: string;
  fileTitle: string;
  sequence: number;
  isCancelled: boolean;
  timing: Timing;
  rule: RuleReading | undefined;
  excluded: Stamp[];
  extraDates: Stamp[];
  /** Which occurrence of its series it replaces, if it is an instance. */
  replaces: Stamp | undefined;
  reachesLaterOnes: boolean;
  otherParts: string[];
  origin: string | undefined;
}

// Under this name ical.js leaves the rule as text, so a bad rule does not cost the whole event.
const RAW_RULE = 'x-raw-rule';
// Exporters often get these wrong, and the planner has no use for them.
const UNUSED_LINES = /\n(ORGANIZER|ATTENDEE|ATTACH|X-(?!PLANNER-))[^\n]*/gi;

function ruleOf(event: Component, start: Stamp, device: Zone): RuleReading | undefined {
  const texts = propertiesNamed(event, RAW_RULE).map((property) => String(property[3]));
  const [text, ...others] = new Set(texts.filter(Boolean));
  if (text === undefined) return undefined;
  return others.length > 0 || propertyNamed(event, 'exrule')
    ? { unsupported: 'repeats by several rules' }
    : readRule(text, start, device);
}

function entryOf(event: Component, findZone: ZoneFinder, device: Zone): Entry {
  const stamps = (name: string): Stamp[] =>
    propertiesNamed(event, name).flatMap((property) => stampsOf(property, findZone));
  const isCancelled = textOf(event, 'status') === 'CANCELLED';
  const replaced = propertyNamed(event, 'recurrence-id');
  // A cancellation need not say more than which occurrence it is.
  if (isCancelled && replaced) event[1].push(['dtstart', replaced[1], replaced[2], replaced[3]]);
  const timing = readTiming(event, findZone, device);
  return {
    uid: textOf(event, 'uid')?.trim() ?? '',
    fileTitle: textOf(event, 'summary')?.trim() || UNTITLED,
    sequence: Number(propertyNamed(event, 'sequence')?.[3]) || 0,
    isCancelled,
    timing,
    rule: ruleOf(event, timing.start, device),
    excluded: stamps('exdate'),
    extraDates: stamps('rdate'),
    replaces: stamps('recurrence-id')[0],
    reachesLaterOnes: replaced?.[1].range !== undefined,
    otherParts: readOwn(otherPartsSchema, textOf(event, OWN_PROPERTY.otherParts)) ?? [],
    origin: textOf(event, OWN_PROPERTY.origin),
    ...readDetails(event),
  };
}

function remarkOnBroken(block: string, reason: string): Remark {
  const lineValue = (name: string): string => {
    const line = new RegExp(`\n(${name}[;:][^\n]*)`, 'i').exec(block)?.[1];
    return String((line && orUndefined(() => parseProperty(line)[3])) ?? '').trim();
  };
  return { uid: lineValue('UID'), title: lineValue('SUMMARY') || UNTITLED, reason };
}

/** The event, or a remark on why it is skipped. */
export function readEntry(block: string, findZone: ZoneFinder, device: Zone): Entry | Remark {
  const event = orUndefined(() =>
    parseComponent(block.replace(UNUSED_LINES, '').replace(/\nRRULE(?=[;:])/gi, `\n${RAW_RULE}`)),
  );
  if (!event) return remarkOnBroken(block, 'its part of the file is damaged');
  try {
    return entryOf(event, findZone, device);
  } catch (error) {
    return remarkOnBroken(block, (error as Error).message);
  }
}
