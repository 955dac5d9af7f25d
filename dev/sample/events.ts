import { addDays, format } from 'date-fns';
import { MINUTE_MS } from '../../src/calendar/localDays';
import type { EventDescription } from '../fixtures/descriptions';
import { convertLocalTime } from '../fixtures/timeZoneXml';
import { createFile, createStudioPdf } from './files';
import { HOME_ZONE, PEOPLE, type PersonKey } from './people';
import { TRIPS } from './trips';

const PERSONAL = { folder: 'Calendar/Personal', categories: ['Personal'] };
const STUDIO_MEETING_UID = '7C1D52E0-4B8A-4E0F-9A35-2F6D8B1C0A47';

function shiftDate(date: string, dayCount: number): string {
  return format(addDays(`${date}T12:00`, dayCount), 'yyyy-MM-dd');
}

function getHomeTime(localTime: string): number {
  return convertLocalTime(localTime, HOME_ZONE);
}

function createEvent(
  summary: string,
  localStart: string,
  minuteCount: number,
  timeZone = HOME_ZONE,
): EventDescription {
  const start = convertLocalTime(localStart, timeZone);
  return { summary, start, end: start + minuteCount * MINUTE_MS, timeZone, reminderSeconds: 900 };
}

function createAllDayEvent(summary: string, date: string, dayCount = 1): EventDescription {
  const end = getHomeTime(shiftDate(date, dayCount));
  return { summary, start: getHomeTime(date), end, timeZone: HOME_ZONE, isAllDay: true };
}

function listParticipants(organizer: PersonKey, ...attendees: PersonKey[]): EventDescription {
  return {
    organizer: PEOPLE[organizer].address,
    attendees: [organizer, ...attendees].map((key) => PEOPLE[key]),
  };
}

const SERIES: EventDescription[] = [
  {
    ...createEvent('Studio meeting', '2023-01-09T09:30', 45),
    ...listParticipants('maya', 'nora', 'bo', 'theo', 'priya'),
    uid: STUDIO_MEETING_UID,
    location: 'Long table',
    categories: ['Team'],
    text: 'Ten minutes for each project, then the week ahead.',
    recurrence: { endDate: getHomeTime('2024-12-16') },
    deletedOccurrences: [getHomeTime('2023-12-25T09:30'), getHomeTime('2024-01-01T09:30')],
  },
  {
    ...createEvent('Studio meeting (moved for the holiday)', '2024-11-12T10:00', 45),
    uid: STUDIO_MEETING_UID,
    recurrenceId: getHomeTime('2024-11-11T09:30'),
    location: 'Long table',
  },
  {
    ...createEvent('京都 定例会議', '2024-09-04T09:00', 60, 'Asia/Tokyo'),
    ...listParticipants('taro', 'nora', 'bo'),
    location: '現場事務所',
    text: '工程の確認と図面の打ち合わせ。',
    recurrence: { interval: 2, count: 8 },
    attachments: [
      createFile(
        '工程表.csv',
        '工程,開始,終了\n解体,1月6日,1月17日\n木工事,1月20日,2月28日\n左官,3月3日,3月21日\n',
      ),
    ],
  },
  {
    ...createEvent('Casa Verde design call', '2023-02-02T16:00', 60, 'Europe/Lisbon'),
    ...listParticipants('nora', 'rafael', 'ines', 'priya'),
    location: 'Video call',
    recurrence: { type: 'RelativeMonthly', count: 21 },
  },
  {
    ...createEvent('Library site visit', '2021-02-04T08:00', 90),
    ...listParticipants('owen', 'nora', 'bo'),
    location: 'Alder Street Library',
    text: 'Boots and hard hats.',
    recurrence: { interval: 2, count: 15 },
  },
  {
    ...createEvent('Send invoices', '2022-01-28T15:00', 30),
    recurrence: { type: 'AbsoluteMonthly', count: 36 },
  },
  {
    ...createEvent('Book club', '2021-11-02T19:00', 120),
    ...PERSONAL,
    recurrence: { type: 'RelativeMonthly' },
  },
  {
    ...createEvent('Japanese lesson', '2024-06-06T18:00', 60),
    ...PERSONAL,
    recurrence: { count: 26 },
  },
  {
    ...createAllDayEvent('Mamma’s birthday', '2015-03-14'),
    ...PERSONAL,
    recurrence: { type: 'AbsoluteYearly' },
  },
  {
    ...createAllDayEvent('Alva’s birthday', '2019-08-03'),
    ...PERSONAL,
    recurrence: { type: 'AbsoluteYearly' },
  },
];

const APPOINTMENTS = [
  ['Register the company', '2014-09-12T10:00', 60, 'County office'],
  ['Measure the bakery', '2016-04-09T07:30', 90, 'Fern Bakery'],
  ['Interview with Bo Chen', '2017-02-21T14:00', 60, 'Studio'],
  ['Moving day', '2018-05-19T08:00', 480, 'Pier 9'],
  ['Presentation to the library board', '2019-03-05T18:00', 90, 'Alder Street Library'],
  ['Roof inspection with Farid', '2020-01-09T09:00', 120, 'Alder Street Library'],
  ['Library reopening', '2021-10-30T11:00', 240, 'Alder Street Library'],
  ['Portfolio review', '2022-03-07T13:00', 180, 'School of Architecture'],
  ['Design awards', '2022-10-20T18:30', 240, 'Union Hall'],
  ['Year-end accounts', '2024-01-23T10:00', 90, 'Reyes & Co.'],
  ['Tenth anniversary dinner', '2024-09-12T19:00', 210, 'The Boathouse'],
  ['Interview with Room Review', '2024-10-15T10:00', 60, 'Alder Street Library'],
  ['Lunch with Rafael', '2024-10-24T12:30', 75, 'Fern Bakery'],
  ['Choose the tile glaze', '2024-11-20T11:00', 45, 'Sample library'],
  ['Workshop visit', '2024-11-07T14:00', 120, 'Berg Joinery'],
] as const;

export const EVENTS: EventDescription[] = [
  ...SERIES,
  ...APPOINTMENTS.map(([summary, localStart, minuteCount, location]) => ({
    ...createEvent(summary, localStart, minuteCount),
    location,
  })),
  ...TRIPS.flatMap(({ city, timeZone, date, purpose }) => [
    { ...createAllDayEvent(`Trip to ${city}`, date, 5), categories: ['Travel'], busyStatus: 3 },
    { ...createEvent(purpose, `${shiftDate(date, 2)}T14:00`, 120, timeZone), location: city },
  ]),
  {
    ...createEvent('Q4 budget review', '2024-11-22T13:00', 60),
    ...listParticipants('maya', 'nora', 'bo', 'daniel'),
    location: 'Meeting room',
    text: 'Close the year and agree on the setup budget for Kyoto.',
    attachments: [
      createStudioPdf('Budget agenda', 'Friday 22 November, in the meeting room.', [
        ['Year to date', '15 min'],
        ['Kyoto setup', '30 min'],
        ['Hiring', '15 min'],
      ]),
    ],
  },
  { ...createAllDayEvent('Midsummer at the lake', '2024-06-19', 7), ...PERSONAL },
];
