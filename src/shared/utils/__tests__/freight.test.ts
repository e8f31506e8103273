import fc from 'fast-check';

import {formatContainerNumber, formatLane} from '../freight';

test.each([
  ['MSKU1234565', 'MSKU 123456 5'],
  ['msku 123456-5', 'MSKU 123456 5'],
  ['Not assigned', 'Not assigned'],
])('formatContainerNumber formats "%s" as "%s"', (container, expected) => {
  expect(formatContainerNumber(container)).toBe(expected);
});

test.each([
  ['Newark-Port', 'Newark → Port'],
  ['Newark->Edison', 'Newark → Edison'],
  ['Newark to Edison', 'Newark → Edison'],
  ['Wilkes-Barre → Newark', 'Wilkes-Barre → Newark'],
  ['Wilkes-Barre - Newark', 'Wilkes-Barre → Newark'],
  ['Wilkes-Barre–Newark', 'Wilkes-Barre → Newark'],
  ['Wilkes-Barre-Newark', 'Wilkes-Barre-Newark'],
  ['Newark-', 'Newark-'],
])('formatLane formats "%s" as "%s"', (lane, expected) => {
  expect(formatLane(lane)).toBe(expected);
});

test('formatLane keeps hyphenated stop names around an arrow', () => {
  const stopName = fc.stringMatching(/^[A-Z][a-z]{2,8}(-[A-Z][a-z]{2,8}){0,2}$/);

  fc.assert(
    fc.property(stopName, stopName, (origin, destination) => {
      expect(formatLane(`${origin}->${destination}`)).toBe(`${origin} → ${destination}`);
    }),
    {seed: 1},
  );
});
