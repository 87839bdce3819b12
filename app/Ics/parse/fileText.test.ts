import { decodeCalendar } from './fileText';

test('a line that was folded inside a character reads whole', () => {
  const [first, second] = Buffer.from('é');
  expect(decodeCalendar(Buffer.from([0x41, first, 13, 10, 32, second]))).toBe('Aé');
});

test.each(['latin1', 'utf16le'])('%s is refused rather than garbled', (encoding) => {
  expect(() => decodeCalendar(Buffer.from('SUMMARY:Café noir', encoding))).toThrow('not UTF-8');
});
