import {buildMessage} from '@dev/testing/builders';

import {buildRows} from '../services/listRows';

const OPTIONS = {userId: 'maria', parentId: null, unreadAfter: null};

test.each([
  ['the same author a minute later', {createdAt: '2027-01-06T14:01:00Z'}, {startsGroup: false}],
  ['the same author ten minutes later', {createdAt: '2027-01-06T14:10:00Z'}, {startsGroup: true}],
  ['another author', {authorId: 'aisha'}, {startsGroup: true, startsDay: false}],
  ['the next day', {createdAt: '2027-01-07T14:00:00Z'}, {startsGroup: true, startsDay: true}],
])('lays out a message from %s', (_description, fields, expectedRow) => {
  const rows = buildRows([buildMessage(), buildMessage({sequence: 2, ...fields})], OPTIONS);

  expect(rows[1]).toMatchObject(expectedRow);
});

test("the New divider skips the user's own messages", () => {
  const messages = [
    buildMessage(),
    buildMessage({sequence: 2, authorId: 'maria'}),
    buildMessage({sequence: 3}),
  ];

  const rows = buildRows(messages, {...OPTIONS, unreadAfter: 1});

  expect(rows.map(row => row.isFirstUnread)).toEqual([false, false, true]);
});
