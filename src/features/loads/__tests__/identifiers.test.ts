import fc from 'fast-check';

import {buildLoad} from '@dev/testing/builders';

import {buildLoadIndex, findLoadByKey, findLoadIdentifiers} from '../services/identifiers';

const INDEX = buildLoadIndex([
  buildLoad({reference: 'DR-1001', container: 'MSKU1234565'}),
  buildLoad({reference: '12', container: 'JBHU 270114'}),
]);

function listIdentifiers(text) {
  return findLoadIdentifiers(text, INDEX).map(({start, end}) => text.slice(start, end));
}

test.each([
  'DR-1001',
  'dr1001',
  'Dr 1001',
  'DR #1001',
  'DR–1001',
  'MSKU1234565',
  'msku 123456-5',
  'MSKU 123 456 5',
])('%s is found in a sentence', identifier => {
  expect(listIdentifiers(`Is (${identifier}) out?`)).toEqual([identifier]);
});

test.each(['DR-0412', 'TGHU 880214 4'])('%s is found although it is not cached', identifier => {
  expect(listIdentifiers(`See ${identifier}.`)).toEqual([identifier]);
});

test.each([
  'door 1001',
  'DR-10011',
  'ADR-1001',
  'Terminal Dr 2400',
  'at 12',
  'call 555 1234',
  'DR\n1001',
])('%j has no identifier', text => {
  expect(listIdentifiers(text)).toEqual([]);
});

test('ranges are ordered and never overlap', () => {
  const fragment = fc.oneof(
    fc.constantFrom('DR', '1001', 'msku', '123456', '5', ' ', '-'),
    fc.string({unit: 'grapheme', maxLength: 2}),
  );

  fc.assert(
    fc.property(fc.array(fragment, {size: 'medium'}), fragments => {
      const ranges = findLoadIdentifiers(`DR-1001 ${fragments.join('')}`, INDEX);
      const offsets = ranges.flatMap(({start, end}) => [start, end]);
      expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
    }),
    {seed: 1},
  );
});

test('a cached container without a check digit is recognized', () => {
  expect(listIdentifiers('Hooked to jbhu 270114')).toEqual(['jbhu 270114']);
});

test('a reused container resolves to its open load', () => {
  const loads = ['delivered', 'moving', 'cancelled'].map(status =>
    buildLoad({status, container: 'MSKU1234565'}),
  );

  expect(findLoadByKey(loads, 'msku1234565').status).toBe('moving');
});
