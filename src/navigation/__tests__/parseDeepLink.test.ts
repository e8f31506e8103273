import fc from 'fast-check';

import {parseDeepLink} from '../parseDeepLink';

test.each([
  ['outgate://conversations/c1', 'Conversation', {conversationId: 'c1'}],
  ['outgate://conversations/c1?messageId=', 'Conversation', {conversationId: 'c1'}],
  ['outgate://conversations/c1?initialText=hello', 'Conversation', {conversationId: 'c1'}],
  [
    'outgate://conversations/c1?messageId=m1',
    'Conversation',
    {conversationId: 'c1', messageId: 'm1'},
  ],
  [
    'outgate://conversations/c1/threads/m1?messageId=m2',
    'Thread',
    {conversationId: 'c1', parentId: 'm1', messageId: 'm2'},
  ],
  ['Outgate://loads/L1/', 'LoadDetail', {loadId: 'L1'}],
  ['outgate://alerts', 'Alerts', undefined],
])('parses %s', (url, name, params) => {
  expect(parseDeepLink(url)).toEqual({name, params});
});

test.each([
  'outgate://auth/sso?code=abc',
  'outgate://',
  'outgate://conversations',
  'outgate://conversations/c1/threads',
  'outgate://loads/%E0%A4%A',
  'https://carrier.example/loads/L1',
])('ignores %s', url => {
  expect(parseDeepLink(url)).toBeNull();
});

test('recovers any percent-encoded load id', () => {
  const property = fc.property(fc.string({unit: 'grapheme', minLength: 1}), loadId => {
    expect(parseDeepLink(`outgate://loads/${encodeURIComponent(loadId)}`).params).toEqual({loadId});
  });

  fc.assert(property, {seed: 1});
});

test('does not throw on arbitrary text', () => {
  const property = fc.property(fc.string(), text => {
    expect(() => parseDeepLink(`outgate://conversations/${text}`)).not.toThrow();
  });

  fc.assert(property, {seed: 1});
});
