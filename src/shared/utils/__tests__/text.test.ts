import {foldText, getInitials, matchesQuery} from '../text';

test('foldText removes case, accents, curly apostrophes and extra spaces', () => {
  expect(foldText('  JOSÉ\u00a0 O’Neil ')).toBe("jose o'neil");
});

test('matchesQuery requires every word of the query', () => {
  expect(matchesQuery('Maria Chen', 'maria price')).toBe(false);
});

test.each([
  ['maria de la Cruz', 'MC'],
  [' Darnell ', 'D'],
  ['E\u0301mile Roy', 'ÉR'],
  ['', ''],
])('getInitials abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
