import { MAX_PASTED_LINES, splitPastedLines } from '../pastedLines';

test('splits on any line ending and drops blank lines and rules', () => {
  expect(splitPastedLines('a\r\nb\rc\n\n \t\n---\n- [ ]\nd\u2028e\n')).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test.each([
  ...['- ', '-', '* ', '+ ', '– ', '• ', '•', '\t◦\t', '\ufeff- ', '> - '],
  ...['1. ', '12) ', '(3) ', 'a) ', '1.'],
  ...['- [ ] ', '* [x] ', '[X] ', '[] ', '1. [ ] ', '☐ ', '☑️ ', '✅'],
])('strips %j', (marker) => {
  expect(splitPastedLines(`${marker}Buy milk`)).toEqual(['Buy milk']);
});

test.each([
  '3 eggs',
  '1.5 kg flour',
  '-5 degrees',
  '#tag first',
  '+44 20 7946 0000',
  '*really* clean',
  '[draft] essay',
  '[x](https://example.com)',
  '2027. A plan',
  '14.02.2027 pay fees',
  'A. Smith paper',
  '!! fix it',
])('keeps %j', (line) => {
  expect(splitPastedLines(line)).toEqual([line]);
  expect(splitPastedLines(`- ${line}`)).toEqual([line]);
});

test('leaves the limit to the caller', () => {
  expect(splitPastedLines('task\n'.repeat(MAX_PASTED_LINES + 1))).toHaveLength(MAX_PASTED_LINES + 1);
});
