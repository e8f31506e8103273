import fc from 'fast-check';

import {splitBody} from '../services/bodySegments';

const NAMES = ['José Peña', 'Billing'];

function listSegments(body, kind) {
  return splitBody(body, NAMES).filter(segment => segment.kind === kind);
}

test.each([
  ['See https://terminal.example.com/gate?id=4.', 'https://terminal.example.com/gate?id=4'],
  ['check www.example.com', 'https://www.example.com'],
  ['mail ap@example.com today', 'mailto:ap@example.com'],
  ['Receiver is (973) 555-0142', 'tel:+19735550142'],
  ['973.555.0142 is the guard', 'tel:+19735550142'],
  ['call him at 9735550142', 'tel:+19735550142'],
  ['+52 55 1234 5678', 'tel:+525512345678'],
])('%s links to %s', (body, expectedUrl) => {
  expect(listSegments(body, 'link')).toMatchObject([{url: expectedUrl}]);
});

test.each([
  'MSKU1234565',
  'MSKU 123456 5',
  'Pickup number is 9735550142',
  'PU# 973-555-0142',
  '9735550142',
  'BOL-4471.pdf',
  'due 2027-01-08 14:00',
  'file:///photos/pod.jpg',
])('%s has no link', body => {
  expect(listSegments(body, 'link')).toEqual([]);
});

test.each([
  ['@José Peña go', ['@José Peña']],
  ['@jose, ask @BILLING', ['@jose', '@BILLING']],
  ['@billings', []],
  ['ap@billing', []],
])('%s has the mentions %j', (body, expectedTexts) => {
  expect(listSegments(body, 'mention').map(segment => segment.text)).toEqual(expectedTexts);
});

test('the segments of any body add up to it', () => {
  const token = fc.constantFrom('@José', '@billing', 'a.com', '973-555-0142', ' ', '@', '🚛');
  const bodies = fc
    .array(fc.oneof(token, fc.string({unit: 'binary'})))
    .map(parts => parts.join(''));

  const property = fc.property(bodies, body => {
    expect(
      splitBody(body, NAMES)
        .map(segment => segment.text)
        .join(''),
    ).toBe(body);
  });
  fc.assert(property, {seed: 4471});
});
