import { exportEml, getHeader } from '../../../tests/support/mailOutput';

const X500_ADDRESS = '/O=ORG/OU=NA/CN=RECIPIENTS/CN=Alee';

test('every address is in its own header', async () => {
  const { message } = await exportEml({
    from: 'author@example.com',
    sender: 'delegate@example.com',
    replyTo: ['replies@example.com'],
    to: ['first@example.com', 'second@example.com'],
    cc: ['copy@example.com'],
    bcc: ['blind@example.com'],
  });

  expect(message).toMatchObject({
    from: { address: 'author@example.com' },
    sender: { address: 'delegate@example.com' },
    replyTo: [{ address: 'replies@example.com' }],
    to: [{ address: 'first@example.com' }, { address: 'second@example.com' }],
    cc: [{ address: 'copy@example.com' }],
    bcc: [{ address: 'blind@example.com' }],
  });
});

test('the day and the month keep their positions', async () => {
  const { message } = await exportEml({ sentTime: '2012-03-25T08:09:10' });

  expect(message.date).toBe('2012-03-25T08:09:10.000Z');
});

test('a sender who is the author has no header', async () => {
  const { message } = await exportEml({ from: 'ann@example.com', sender: 'Ann@Example.com' });

  expect(message.sender).toBeUndefined();
});

test.each(['Lee, Ann', 'Ann "The Boss" Lee', '山田 太郎（営業部・東京本社・第二課）', 'a@b <c>'])(
  'the display name %s survives',
  async (name) => {
    const { message } = await exportEml({ to: [{ name, address: 'ann@example.com' }] });

    expect(message.to).toEqual([{ name, address: 'ann@example.com' }]);
  },
);

test('an X.500 address becomes a placeholder and is kept in another header', async () => {
  const { message } = await exportEml({ from: { name: 'Ann Lee', address: X500_ADDRESS } });

  expect(message.from).toEqual({ name: 'Ann Lee', address: 'ann.lee@unknown.invalid' });
  expect(getHeader(message, 'x-olm-from')).toBe(X500_ADDRESS);
});

test('a line break in a value cannot add a header', async () => {
  const injection = 'x\nBcc: intruder@example.com';

  const { message } = await exportEml({
    subject: injection,
    messageId: injection,
    threadIndex: injection,
    categories: [injection],
  });

  expect(message.bcc).toBeUndefined();
  expect(message.subject).toBe('x Bcc: intruder@example.com');
});

test('threading headers are kept', async () => {
  const { message } = await exportEml({
    messageId: 'c@example.com',
    inReplyTo: 'b@example.com',
    references: ['a@example.com', 'b@example.com'],
    threadTopic: 'Plan',
    threadIndex: 'AQHR8ZgAEWW47Q==',
  });

  expect(message).toMatchObject({
    messageId: '<c@example.com>',
    inReplyTo: '<b@example.com>',
    references: '<a@example.com> <b@example.com>',
  });
  expect(getHeader(message, 'thread-topic')).toBe('Plan');
  expect(getHeader(message, 'thread-index')).toBe('AQHR8ZgAEWW47Q==');
});

test('a missing Message-ID is generated the same on every export', async () => {
  const first = await exportEml({ messageId: null });
  const second = await exportEml({ messageId: null });

  expect(first.message.messageId).toMatch(/^<.+@mailtrunk\.invalid>$/);
  expect(second.message.messageId).toBe(first.message.messageId);
});

test('categories are keywords', async () => {
  const { message } = await exportEml({ categories: ['Family', 'Tax, 2012'] });

  expect(getHeader(message, 'keywords')).toBe('Family, "Tax, 2012"');
});

test('a high priority is kept', async () => {
  const { message } = await exportEml({ priority: 2 });

  expect(getHeader(message, 'importance')).toBe('high');
});

test('the received time is kept', async () => {
  const { message } = await exportEml({ receivedTime: '2012-01-03T00:00:01' });

  expect(getHeader(message, 'delivery-date')).toBe('Tue, 03 Jan 2012 00:00:01 +0000');
});

test('a subject of one very long word stays within the line limit', async () => {
  const subject = 'x'.repeat(3000);

  const { text, message } = await exportEml({ subject });

  expect(text).not.toMatch(/[^\r\n]{999}/);
  expect(message.subject).toBe(subject);
});

test.each([
  ['StartDateTime', true, 'x-olm-follow-up-start'],
  ['DueDateTime', true, 'reply-by'],
  ['DueDateTime', false, 'x-olm-follow-up-due'],
  ['ReminderDateTime', true, 'x-olm-follow-up-reminder'],
  ['CompletedDateTime', false, 'x-olm-follow-up-completed'],
])('the follow-up %s with isFlagged %s is kept in %s', async (name, isFlagged, header) => {
  const elements = { [`OPFMessageCopy${name}`]: '2012-01-09T23:00:00' };

  const { message } = await exportEml({ isFlagged, elements });

  expect(getHeader(message, header)).toBe('Mon, 09 Jan 2012 23:00:00 +0000');
});
