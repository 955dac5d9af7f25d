import { drawBarChart, drawFloorPlan } from '../drawings/diagrams';
import { drawInterior, PALETTES } from '../drawings/scenes';
import { createFile, createFloorPlanPdf, createInlineImage, createStudioPdf } from '../files';
import type { Thread } from './thread';

const KYOTO_ROOMS = ['Studio', 'Tea room', 'Courtyard', 'Entrance', 'Samples'];

export const INBOX_THREADS: Thread[] = [
  {
    subject: 'Signed lease for the Kyoto studio',
    start: '2024-11-28T09:41',
    readers: ['maya'],
    state: { isRead: false, isFlagged: true },
    messages: [
      [
        'bo',
        'Both copies are attached. The landlord asked us to keep the old cedar beams exposed, which we wanted anyway.\n\nWe get the keys on 6 January. This is how the front room should look by spring:',
        createInlineImage('Front room.jpg', drawInterior(PALETTES.clay, 0)),
        createStudioPdf(
          'Lease agreement',
          'The tenant leases the ground floor and courtyard for use as a design studio, on these terms.',
          [
            ['Start', '6 January 2025'],
            ['Term', '5 years'],
            ['Monthly rent', '¥280,000'],
            ['Deposit', '¥840,000'],
          ],
        ),
        createFloorPlanPdf('Kyoto studio plan', KYOTO_ROOMS),
      ],
    ],
  },
  {
    subject: '明日の会議について',
    start: '2024-11-26T16:05',
    state: { isRead: false },
    messages: [
      [
        'taro',
        '資料を添付します。ご確認をお願いします。\n\n明日の会議は午前九時から、京都の現場事務所で行います。中庭の排水と、茶室の畳の納期についてご相談させてください。',
        createFile('議題.txt', '議題\n\n一、中庭の排水\n二、茶室の畳の納期\n三、一月の工程\n'),
      ],
    ],
  },
  {
    subject: 'Q4 budget review',
    start: '2024-11-20T10:12',
    state: { categories: ['Team'] },
    messages: [
      [
        'maya',
        'We are about four percent under plan with six weeks to go. Travel is the only line that worries me.\n\nCould you both look before Friday?',
        createInlineImage(
          'Spending.png',
          drawBarChart('Q4 spending, in thousands of dollars', {
            Salaries: 148,
            Rent: 36,
            Travel: 29,
            Samples: 14,
            Software: 9,
          }),
        ),
        createFile(
          'Q4 budget.csv',
          'Line,Plan,Actual\nSalaries,152000,148000\nRent,36000,36000\nTravel,21000,29000\nSamples,24000,14000\nSoftware,12000,9000\n',
        ),
      ],
      [
        'nora',
        'Most of that is the two Japan trips. They belong to the new studio, so they should not count against client work.',
      ],
      [
        'bo',
        'Agreed. I can also do the December site visit by video, which saves one more flight.',
      ],
      [
        'maya',
        'Thanks, that covers it. I moved travel into the setup budget and will send the final numbers to Daniel.',
      ],
    ],
  },
  {
    subject: '青瓷砖样品已寄出',
    start: '2024-11-12T18:30',
    readers: ['priya'],
    messages: [
      [
        'wei',
        '您好！三种釉色的样品今天已从景德镇寄出，预计下周三送达。\n\n如果颜色合适，我们可以在春节前完成生产。',
      ],
      [
        'nora',
        '谢谢！We will compare them in daylight as soon as they arrive and confirm the glaze that same week.',
      ],
    ],
  },
  {
    subject: 'Photos from the opening',
    start: '2024-10-30T11:20',
    readers: ['maya', 'theo', 'priya'],
    state: { isFlagged: true },
    messages: [
      [
        'lena',
        'What a night. Here are the ones I liked best, taken just before the doors opened.\n\nThe full set follows once I have finished retouching. Bis bald!',
        createFile('Lobby.jpg', drawInterior(PALETTES.forest, 1)),
        createFile('Reading corner.jpg', drawInterior(PALETTES.dawn, 2)),
        createFile('Bar at dusk.jpg', drawInterior(PALETTES.dusk, 3)),
      ],
      [
        'nora',
        'These are wonderful, Lena. May we use the lobby picture on the front page of our site, with your credit?',
      ],
    ],
  },
  {
    subject: 'Lunch on Thursday?',
    start: '2024-10-22T08:47',
    messages: [
      [
        'rafael',
        'I am in town until Friday and would love to catch up. There may be a second hotel to talk about, in Porto this time.',
      ],
      [
        'nora',
        'Thursday is perfect. Fern Bakery at half past twelve? I will ask Marta for the window table.',
      ],
    ],
  },
  {
    subject: 'Floor plan, second draft',
    start: '2024-10-09T14:03',
    messages: [
      [
        'bo',
        'I widened the entrance as we discussed and moved the sample library next to it, so that deliveries never cross the studio.',
        createFile('Second draft.png', drawFloorPlan('Kyoto studio, second draft', KYOTO_ROOMS)),
      ],
      [
        'nora',
        'Much better. Can the tea room open straight onto the courtyard? Ask Yamada-san whether that wall carries the roof.',
      ],
    ],
  },
  {
    subject: 'Interview for our spring issue',
    start: '2024-09-17T13:15',
    state: { isRead: false },
    messages: [
      [
        'hannah',
        'We are planning a feature on small practices that reuse old buildings, and the library came up three times in our first meeting. Would you have an hour in October?',
      ],
      [
        'nora',
        'Gladly. Come to the library itself on a weekday morning, when the light is at its best.',
      ],
      ['hannah', 'Lovely. I have pencilled in the 15th at ten, and will bring a photographer.'],
    ],
  },
  {
    subject: 'Speaking in Sydney next March',
    start: '2023-11-06T17:52',
    state: { categories: ['Travel'] },
    messages: [
      [
        'zoe',
        'Our theme next year is repair. Would you give the opening talk? It is forty minutes, and we cover flights and three nights by the harbour.',
      ],
      ['nora', 'I would be honoured. My working title is “What the building already knows”.'],
      ['zoe', 'That goes straight on the poster. Slides are due two weeks ahead, in 16:9.'],
    ],
  },
  {
    subject: 'Quarterly tax estimate',
    start: '2023-06-05T09:02',
    state: { priority: 1, isFlagged: true },
    messages: [
      [
        'daniel',
        'The second payment is due on 15 June. It is higher than the last because the hotel fee arrived early.',
        createStudioPdf('Tax estimate 2023', 'Estimated payments for the year.', [
          ['April', '$8,200'],
          ['June', '$11,450'],
          ['September', '$9,100'],
          ['January', '$9,100'],
        ]),
      ],
      ['nora', 'Paid this morning. Thank you for the warning.'],
    ],
  },
  {
    subject: '亞麻布料的新色卡',
    start: '2023-02-14T19:10',
    messages: [
      [
        'meiling',
        '今年春季的亞麻新色已經完成，其中「苔綠」很適合你們的飯店窗簾。需要我從台北寄一份色卡過去嗎？',
      ],
      ['nora', 'Yes please, two sets if you can spare them. The moss green sounds exactly right.'],
    ],
  },
  {
    subject: 'Summer placement',
    start: '2022-03-08T15:36',
    messages: [
      [
        'theo',
        'Two students stood out at the portfolio review. One draws everything by hand, and the other built a working model of a folding stair.',
      ],
      ['maya', 'The budget stretches to both if they share the desk by the plotter.'],
      ['nora', 'Then take both. I want to see that stair.'],
    ],
  },
];
