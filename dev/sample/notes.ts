import type { NoteDescription, TaskDescription } from '../fixtures/descriptions';
import { buildHtmlDocument, buildParagraphs, buildTable } from './markup';

function buildList(...entries: string[]): string {
  return `<ul><li>${entries.join('</li><li>')}</li></ul>`;
}

const NOTE_CONTENTS = [
  [
    '2024-11-24',
    'Kyoto: before we open',
    buildList(
      'Open a bank account',
      'Order the sign in cedar',
      'Bring sweets to the neighbours on both sides',
      'Find out which day is for paper recycling',
    ),
  ],
  [
    '2024-10-03',
    '日本語のメモ',
    buildTable([
      ['梁 (hari)', 'beam'],
      ['柱 (hashira)', 'post'],
      ['土壁 (tsuchikabe)', 'earthen wall'],
      ['縁側 (engawa)', 'veranda'],
    ]),
  ],
  [
    '2024-02-18',
    'Sydney talk, outline',
    `<h2>What the building already knows</h2>${buildList('Start with the mosaic under the carpet', 'Three things we nearly demolished', 'What repair costs, honestly', 'End with the boy and the atlas')}`,
  ],
  [
    '2023-05-09',
    'Paint colours that worked',
    buildTable([
      ['Library reading room', 'Oat, matte'],
      ['Bakery walls', 'Fern, eggshell'],
      ['Hotel bar', 'Plum, limewash'],
    ]),
  ],
  [
    '2022-06-09',
    'Lisbon, first impressions',
    buildParagraphs(
      'The light comes up from the river and bounces off the tiles, so the ceilings are brighter than the floors.\n\nKeep the kiln. Keep the crooked stair. Lose everything from 1974.',
    ),
  ],
  [
    '2021-12-28',
    'Books to read',
    buildList(
      'The one about bridges that Farid mentioned',
      'A history of the chair',
      'Anything short, for book club',
    ),
  ],
  [
    '2019-01-20',
    'What the children asked for',
    buildList(
      'A place to read lying down',
      'A secret door',
      'Lower shelves',
      'A dragon (not in the budget)',
    ),
  ],
  [
    '2015-08-30',
    'Questions for a new client',
    buildList(
      'Where do you sit when you are alone here?',
      'What must not change?',
      'Who cleans it?',
      'What is the real budget?',
    ),
  ],
] as const;

export const NOTES: NoteDescription[] = NOTE_CONTENTS.map(([date, title, content]) => ({
  title,
  html: buildHtmlDocument(content),
  createdTime: `${date}T18:20:00`,
  modifiedTime: `${date}T18:45:00`,
}));

export const TASKS: TaskDescription[] = [
  { name: 'Pay the Kyoto deposit', dueDate: '2024-12-10T08:00:00', priority: 1 },
  {
    name: 'Confirm the tile glaze',
    dueDate: '2024-11-22T08:00:00',
    completedTime: '2024-11-20T20:10:00',
  },
  {
    name: 'Renew the studio insurance',
    dueDate: '2025-01-31T08:00:00',
    text: 'Ask whether it covers Japan.',
  },
  { name: 'Send Lena the picture credits', dueDate: '2024-12-03T08:00:00' },
  { name: 'Book flights to Porto' },
];
