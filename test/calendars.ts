/** A VEVENT from its lines, which may be written as one string with ` | ` between them. */
export const vevent = (lines) => ['BEGIN:VEVENT', ...lines.split(' | '), 'END:VEVENT'].join('\r\n');

export const vcalendar = (...parts) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts, 'END:VCALENDAR', ''].join('\r\n');

/** A zone that begins in `year`, whose clocks go forward an hour as Europe's do. */
export const vtimezone = (tzid, winter, summer, year = 1601) =>
  [
    `BEGIN:VTIMEZONE | TZID:${tzid}`,
    `BEGIN:STANDARD | DTSTART:${year}0101T030000 | TZOFFSETFROM:${summer} | TZOFFSETTO:${winter} | RRULE:FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU | END:STANDARD`,
    `BEGIN:DAYLIGHT | DTSTART:${year}0101T020000 | TZOFFSETFROM:${winter} | TZOFFSETTO:${summer} | RRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=-1SU | END:DAYLIGHT`,
    'END:VTIMEZONE',
  ]
    .join(' | ')
    .replaceAll(' | ', '\r\n');
