import { exportFixture } from '../../../tests/support/fixtures';
import {
  exportCalendar,
  formatTime,
  listLines,
  parseCalendar,
} from '../../../tests/support/icalendar';

const readValue = (component, name) => component.getFirstPropertyValue(name);

describe('people', () => {
  const meeting = {
    organizer: 'ada@example.com',
    attendees: [
      { name: 'Chen, Bo "B"', address: 'bo@example.org' },
      { name: 'Lena', address: '/O=ORG/CN=LENA', type: 1 },
    ],
  };
  const withInvitees = { options: { keepsInvitees: true } };

  test('by default an import has nobody to invite', async () => {
    const { text } = await exportCalendar([meeting]);

    expect(text).not.toMatch(/^(METHOD|ORGANIZER|ATTENDEE)/m);
  });

  test('by default the description names them', async () => {
    const { events } = await exportCalendar([{ ...meeting, text: 'Agenda' }]);

    expect(readValue(events[0], 'description')).toBe(
      'Agenda\n\nOrganizer: ada@example.com\n\nAttendees:\nChen, Bo "B" <bo@example.org>\n\nOptional attendees:\nLena </O=ORG/CN=LENA>',
    );
  });

  test('kept invitees ask the server not to send invitations', async () => {
    const { events } = await exportCalendar([meeting], withInvitees);

    expect(events[0].getAllProperties('attendee').map((property) => property.toJSON())).toEqual([
      [
        'attendee',
        { role: 'REQ-PARTICIPANT', cn: "Chen, Bo 'B'", 'schedule-agent': 'CLIENT' },
        'cal-address',
        'mailto:bo@example.org',
      ],
    ]);
  });

  test('an invitee without an Internet address stays in the description', async () => {
    const { events } = await exportCalendar([meeting], withInvitees);

    expect(readValue(events[0], 'description')).toBe('Optional attendees:\nLena </O=ORG/CN=LENA>');
  });
});

describe('text', () => {
  test('no line is longer than 75 octets or folded inside an emoji', async () => {
    const summaries = Array.from({ length: 21 }, (_, index) => `${'a'.repeat(60 + index)}🎉`);

    const { text, events } = await exportCalendar(summaries.map((summary) => ({ summary })));

    expect(text.split('\r\n').filter((line) => new TextEncoder().encode(line).length > 75)).toEqual(
      [],
    );
    expect(events.map((event) => readValue(event, 'summary'))).toEqual(summaries);
  });

  test('a line break in a value cannot start a property', async () => {
    const { events } = await exportCalendar([
      { location: 'Room 1\nATTENDEE:mailto:a@example.com' },
    ]);

    expect(events[0].hasProperty('attendee')).toBe(false);
  });

  test('a link that only the HTML holds is added to the description', async () => {
    const html = '<a href="https://example.com/join?a=1&amp;b=2">Join</a>';

    const { events } = await exportCalendar([{ html, text: 'Join' }]);

    expect(readValue(events[0], 'description')).toBe(
      'Join\n\nLinks:\nhttps://example.com/join?a=1&b=2',
    );
  });

  test('categories are separate values', async () => {
    const { events } = await exportCalendar([{ categories: ['Work', 'Smith, Jones'] }]);

    expect(events[0].getFirstProperty('categories').getValues()).toEqual(['Work', 'Smith, Jones']);
  });
});

describe('times', () => {
  test('a zone with daylight time has both kinds of rule', async () => {
    const { calendar, events } = await exportCalendar([
      { timeZone: 'Europe/Paris', start: '2024-09-02T10:00:00' },
    ]);

    const observances = calendar.getFirstSubcomponent('vtimezone').getAllSubcomponents();
    expect(new Set(observances.map(({ name }) => name))).toEqual(new Set(['standard', 'daylight']));
    expect(formatTime(readValue(events[0], 'dtstart'))).toBe('2024-09-02T10:00:00');
  });

  test('each zone is defined once, before its first use', async () => {
    const { calendar } = await exportCalendar(
      ['Asia/Tokyo', 'Asia/Tokyo', 'Europe/Paris'].map((timeZone) => ({ timeZone })),
    );

    expect(calendar.getAllSubcomponents().map(({ name }) => name)).toEqual([
      'vtimezone',
      'vevent',
      'vevent',
      'vtimezone',
      'vevent',
    ]);
  });

  test.each([
    [
      'under the US rules before 2007',
      '2005-03-21T14:00:00',
      'DTSTART;TZID=America/New_York:20050321T090000',
    ],
    ['in the repeated hour', '2024-11-03T06:30:00', 'DTSTART:20241103T063000Z'],
    ['before the written rules', '1965-07-01T13:00:00', 'DTSTART:19650701T130000Z'],
  ])('a start %s is exact', async (_name, start, expectedLine) => {
    const { text } = await exportCalendar([{ timeZone: 'America/New_York', start }]);

    expect(listLines(text)).toContain(expectedLine);
  });

  test('an all-day event has dates with an exclusive end', async () => {
    const { text } = await exportCalendar([
      { timeZone: 'Asia/Tokyo', isAllDay: true, start: '2024-12-24T15:00:00' },
    ]);

    expect(text).toContain('DTSTART;VALUE=DATE:20241225\r\nDTEND;VALUE=DATE:20241226\r\n');
  });

  test('a reminder is a display alarm before the start', async () => {
    const { events } = await exportCalendar([{ reminderSeconds: 900 }]);

    expect(readValue(events[0].getFirstSubcomponent('valarm'), 'trigger').toSeconds()).toBe(-900);
  });
});

describe('UIDs', () => {
  const events = ['same', 'same', null, null].map((uid) => ({ uid, summary: 'Lunch' }));
  const exportUids = async () =>
    (await exportCalendar(events)).events.map((event) => readValue(event, 'uid'));

  test('are distinct when the source repeats or omits them', async () => {
    expect(new Set(await exportUids()).size).toBe(4);
  });

  test('are the same on every export', async () => {
    expect(await exportUids()).toEqual(await exportUids());
  });
});

describe('files', () => {
  test('an attachment is saved at the path that the description names', async () => {
    const attachments = [{ name: '../plan.txt', content: 'Second floor' }];

    const { events, readText } = await exportCalendar([{ attachments }]);

    const relativePath = readValue(events[0], 'description').split('\n').at(-1);
    expect(readText(`Calendars/${relativePath}`)).toBe('Second floor');
  });

  test('a missing attachment is named as missing', async () => {
    const { events } = await exportCalendar([
      { attachments: [{ name: 'plan.pdf', content: null }] },
    ]);

    expect(readValue(events[0], 'description')).toBe('Attachments:\nplan.pdf (not in the archive)');
  });

  test('a large calendar is split into complete files below the limit of Google Calendar', async () => {
    const events = Array.from({ length: 60 }, () => ({
      timeZone: 'Asia/Tokyo',
      text: '会'.repeat(10_000),
    }));

    const { listFiles, readBytes, readText } = await exportFixture({ events }, ['ics']);

    const paths = listFiles().filter((path) => path.endsWith('.ics'));
    const calendars = paths.map((path) => parseCalendar(readText(path)));
    expect(Math.max(...paths.map((path) => readBytes(path).length))).toBeLessThan(1_000_000);
    expect(calendars.map((calendar) => calendar.getAllSubcomponents('vtimezone').length)).toEqual([
      1, 1, 1,
    ]);
    expect(calendars.flatMap((calendar) => calendar.getAllSubcomponents('vevent'))).toHaveLength(
      60,
    );
  });
});

describe('tasks', () => {
  async function exportTask(task) {
    const { readText } = await exportFixture({ tasks: [task] }, ['ics']);
    return parseCalendar(readText('Calendars/Tasks.ics')).getFirstSubcomponent('vtodo');
  }

  test('a task keeps its title, note, priority and local due date', async () => {
    const task = await exportTask({
      name: 'File taxes',
      text: 'Ask Bo',
      priority: 1,
      dueDate: '2024-04-14T22:00:00',
    });

    expect(
      ['summary', 'description', 'priority', 'due'].map((name) => String(readValue(task, name))),
    ).toEqual(['File taxes', 'Ask Bo', '1', '2024-04-15']);
  });

  test('a finished task is completed', async () => {
    const task = await exportTask({ completedTime: '2024-04-10T08:00:00' });

    expect([readValue(task, 'status'), formatTime(readValue(task, 'completed'))]).toEqual([
      'COMPLETED',
      '2024-04-10T08:00:00',
    ]);
  });

  test('a repeating task has the start that its rule needs', async () => {
    const task = await exportTask({
      dueDate: '2024-04-15T06:00:00',
      recurrence: { days: ['monday'], count: 3 },
    });

    expect(String(readValue(task, 'dtstart'))).toBe('2024-04-15');
    expect(readValue(task, 'rrule').count).toBe(3);
  });
});
