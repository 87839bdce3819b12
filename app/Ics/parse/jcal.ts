import ICAL from 'ical.js';

/** ical.js' plain form of a calendar (RFC 7265), which is far quicker to use than its classes. */
export type Property = [
  name: string,
  parameters: Record<string, unknown>,
  type: string,
  ...values: unknown[],
];
export type Component = [name: string, properties: Property[], children: Component[]];

export const propertiesNamed = ([, properties]: Component, name: string): Property[] =>
  properties.filter((property) => property[0] === name);

export const propertyNamed = ([, properties]: Component, name: string): Property | undefined =>
  properties.find((property) => property[0] === name);

export function textOf(component: Component, name: string): string | undefined {
  const value = propertyNamed(component, name)?.[3];
  return typeof value === 'string' ? value : undefined;
}

export const parseComponent = (block: string): Component => ICAL.parse(block) as Component;

export const parseProperty = (line: string): Property =>
  ICAL.parse.property(line, ICAL.design.icalendar) as Property;

/** For a part of a file that the import can do without. ical.js throws on what it cannot read. */
export function orUndefined<Value>(read: () => Value): Value | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}
