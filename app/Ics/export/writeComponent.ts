import { type Property, writeLine } from '../parse/ical';

export const textProperty = (name: string, text: string): Property => [name, {}, 'text', text];

export const jsonProperty = (name: string, value: unknown): Property =>
  // JSON escapes every control character but this one.
  textProperty(name, JSON.stringify(value).replace(/\x7f/g, '\\u007f'));

/** `written` is whatever follows its properties, as text. */
export const writeComponent = (kind: string, properties: Property[], written = ''): string =>
  `BEGIN:${kind}\r\n${properties.map(writeLine).join('')}${written}END:${kind}\r\n`;
