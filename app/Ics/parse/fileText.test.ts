import { vcalendar, vevent } from '@test/calendars';

import { decodeCalendar } from '../index';

test('a line that was folded inside a character reads whole', async () => {
  const [first, second] = Buffer.from('é');
  expect(await decodeCalendar(Buffer.from([0x41, first, 13, 10, 32, second]))).toBe('Aé');
});

test('no character of a long file is cut in two', async () => {
  const text = 'a🎂会'.repeat(20_000);
  expect(await decodeCalendar(Buffer.from(text))).toBe(text);
});

test.each(['latin1', 'utf16le'])('a calendar in %s is refused rather than garbled', (encoding) =>
  expect(
    decodeCalendar(Buffer.from(vcalendar(vevent('SUMMARY:Café noir')), encoding)),
  ).rejects.toThrow('not UTF-8'),
);

test.each([
  ['a photo', '\xff\xd8\xff\xe0\0\x10JFIF\0', 'This is not a calendar.'],
  ['a zip', 'PK\x03\x04\x14\0\x99', 'Unpack it first'],
])('%s is called what it is', (_name, bytes, message) =>
  expect(decodeCalendar(Buffer.from(bytes, 'latin1'))).rejects.toThrow(message),
);
