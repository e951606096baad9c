import { createChatRows } from '../../src/screens/Chat/chatRows.ts';

function createMessage(id, userId, localTime) {
  return { id, clientId: `client-${id}`, userId, sentAt: new Date(`2027-02-${localTime}`).toISOString() };
}

/** Takes and returns the reading order, oldest first. */
function createRows(messages, options) {
  return createChatRows({
    messages: [...messages].reverse(),
    pendingMessages: [],
    viewerId: 'maya',
    ...options,
  }).reverse();
}

function getRowTypes(messages, options) {
  return createRows(messages, options).map(({ type }) => type);
}

const FIRST_MESSAGE = createMessage('1', 'jon', '12T23:50');

it('groups consecutive messages of one author', () => {
  expect(createRows([FIRST_MESSAGE, createMessage('2', 'jon', '12T23:55')])).toMatchObject([
    { type: 'day' },
    { isFirstInGroup: true, isLastInGroup: false },
    { isFirstInGroup: false, isLastInGroup: true },
  ]);
});

it.each([
  ['another author', createMessage('2', 'aiko', '12T23:51')],
  ['a gap of over 5 minutes', createMessage('2', 'jon', '12T23:56')],
])('starts a new group for %s', (_description, message) => {
  expect(createRows([FIRST_MESSAGE, message]).at(-1).isFirstInGroup).toBe(true);
});

it('separates days at the phone’s midnight', () => {
  expect(getRowTypes([FIRST_MESSAGE, createMessage('2', 'jon', '13T00:01')])).toEqual([
    'day',
    'message',
    'day',
    'message',
  ]);
});

it('puts the unread marker above the first unread message', () => {
  const messages = [FIRST_MESSAGE, createMessage('2', 'jon', '12T23:51')];

  expect(getRowTypes(messages, { firstUnreadMessageId: '2' })).toEqual(['day', 'message', 'unreadMarker', 'message']);
});

it('puts pending messages last in queue order', () => {
  const rows = createRows([FIRST_MESSAGE], { pendingMessages: [{ clientId: 'a' }, { clientId: 'b' }] });

  expect(rows.map(({ key }) => key)).toEqual(['day:1', 'jon:client-1', 'maya:a', 'maya:b']);
});

it('omits a pending message that is already in the history', () => {
  const messages = [createMessage('1', 'maya', '12T10:00')];

  expect(getRowTypes(messages, { pendingMessages: [{ clientId: 'client-1' }] })).toEqual(['day', 'message']);
});
