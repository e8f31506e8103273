import {preventReferenceBreaks} from '../lineBreaks';

test.each([
  ['Sent INV-2041 (DR-1021).', 'Sent INV\u20112041 (DR\u20111021).'],
  ['Pull MSKU 123456 5 first', 'Pull MSKU\u00a0123456\u00a05 first'],
  ['pull msku123456-5', 'pull msku123456\u20115'],
])('the references in "%s" cannot wrap', (text, expectedText) => {
  expect(preventReferenceBreaks(text)).toBe(expectedText);
});

test.each(['The out-gate is at door 12', 'Open 7-11', 'DR-1021'])('"%s" is unchanged', text => {
  expect(preventReferenceBreaks(text)).toBe(text);
});

test('a time stays with its AM or PM', () => {
  expect(preventReferenceBreaks('Yesterday 6:10 AM')).toBe('Yesterday 6:10\u00a0AM');
});
