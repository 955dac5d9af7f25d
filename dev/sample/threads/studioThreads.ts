import { createFloorPlanPdf, createStudioPdf } from '../files';
import type { Thread } from './thread';

const STUDIO_FOLDER = 'Inbox/Studio';
const EARLY_YEARS = 'Early years';

export const STUDIO_THREADS: Thread[] = [
  {
    subject: 'A name for the studio',
    start: '2014-09-08T21:17',
    folder: EARLY_YEARS,
    messages: [
      [
        'maya',
        'The registration form wants a name by Friday. Lindqvist Okafor sounds like a law firm. Any better ideas?',
      ],
      ['nora', 'What can we see from the window? The harbor, and one pine.'],
      ['maya', 'Harbor & Pine. I have already ordered the stamp.'],
    ],
  },
  {
    subject: 'Our first paying client',
    start: '2015-01-22T15:09',
    folder: EARLY_YEARS,
    messages: [
      [
        'maya',
        'The dentist said yes! It is one waiting room and a fish tank, but the deposit is in the bank.',
      ],
      ['nora', 'It will be the finest waiting room on the coast. Frame the receipt.'],
    ],
  },
  {
    subject: 'Setting up the books',
    start: '2015-03-02T10:40',
    folder: EARLY_YEARS,
    messages: [
      [
        'daniel',
        'Thank you for the shoebox. From now on, please keep a separate account and put a third of every fee aside for tax.',
      ],
      ['nora', 'Understood. Does a very good chair count as equipment?'],
      ['daniel', 'One does. Four would be a collection.'],
    ],
  },
  {
    subject: 'Offer: project architect',
    start: '2017-02-27T09:00',
    folder: EARLY_YEARS,
    messages: [
      [
        'nora',
        'Everyone enjoyed meeting you, and we would like you to join us. The details are attached.',
        createStudioPdf(
          'Offer letter',
          'We are pleased to offer you the position of Project Architect.',
          [
            ['Start', '3 April 2017'],
            ['Holiday', '25 days'],
            ['Study budget', '$2,000 a year'],
          ],
        ),
      ],
      ['bo', 'I accept, with pleasure. Is there somewhere to keep a bicycle?'],
    ],
  },
  {
    subject: 'Moving day',
    start: '2018-05-14T08:33',
    folder: EARLY_YEARS,
    messages: [
      [
        'sam',
        'The van comes at eight on Saturday. Label your boxes with the room names on this plan. The models travel in my car.',
        createFloorPlanPdf('Pier 9 office', [
          'Studio',
          'Meeting',
          'Workshop',
          'Entrance',
          'Kitchen',
        ]),
      ],
      ['theo', 'Will the plotter fit in the lift?'],
      ['sam', 'With four centimetres to spare. I measured twice.'],
      ['nora', 'Breakfast is on me for anyone who arrives before the van.'],
    ],
  },
  {
    subject: 'Working from home from Monday',
    start: '2020-03-13T16:47',
    folder: STUDIO_FOLDER,
    readers: ['bo', 'theo'],
    messages: [
      [
        'maya',
        'Please take your screen, your chair and a plant tonight. We will meet by video every morning until we know more. Nobody’s job is at risk.',
      ],
      ['priya', 'I have the fig tree and the fabric samples, if anyone needs either.'],
      ['nora', 'Look after yourselves first. The drawings can wait.'],
    ],
  },
  {
    subject: 'We won!',
    start: '2022-10-20T22:31',
    folder: STUDIO_FOLDER,
    readers: ['priya', 'sam'],
    state: { categories: ['Team'] },
    messages: [
      [
        'theo',
        'Best public interior, for the library. The jury called it “generous, quiet and exactly as old as it should be”.',
      ],
      ['nora', 'I am so proud of you all. The studio is closed tomorrow morning.'],
      ['maya', 'And the trophy is heavy enough to hold the workshop door open.'],
    ],
  },
  {
    subject: 'Four-day week: how did it go?',
    start: '2023-10-02T11:11',
    folder: STUDIO_FOLDER,
    messages: [
      [
        'maya',
        'The summer trial is over. We missed no deadline, and billed hours fell by only three percent. Shall we keep it?',
      ],
      ['priya', 'Yes. I have never had so few pointless meetings.'],
      ['bo', 'Yes, provided that one of us answers the builders on Fridays.'],
      ['nora', 'Then it stays, with a rota for the phone.'],
    ],
  },
  {
    subject: 'Tenth anniversary dinner',
    start: '2024-08-05T12:26',
    folder: STUDIO_FOLDER,
    readers: ['maya'],
    messages: [
      [
        'sam',
        'I have reserved the long table for 12 September. So far we are thirty-one, including the dentist.',
      ],
      ['nora', 'Please seat him next to me. None of this would exist without that fish tank.'],
    ],
  },
  {
    subject: 'Notes for the Porto visit',
    start: '2024-11-25T17:58',
    readers: ['rafael'],
    messages: [
      [
        'nora',
        'Before I book, could you send the survey and find out whether the courtyard is listed? I was thinking that we could',
      ],
    ],
    isDraft: true,
  },
];
