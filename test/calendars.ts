/** A VEVENT from its lines, which may be written as one string with ` | ` between them. */
export const vevent = (lines) => ['BEGIN:VEVENT', ...lines.split(' | '), 'END:VEVENT'].join('\r\n');

export const vcalendar = (...parts) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts, 'END:VCALENDAR', ''].join('\r\n');
