import { drawInterior, drawLandscape, drawTiles, PALETTES } from '../drawings/scenes';
import { createFile, createFloorPlanPdf, createInlineImage, createStudioPdf } from '../files';
import type { Thread } from './thread';

const HOTEL = 'Inbox/Clients/Casa Verde';
export const LIBRARY = 'Inbox/Clients/Alder Street Library';
const BAKERY = 'Inbox/Clients/Fern Bakery';
const KYOTO = 'Inbox/京都スタジオ';

export const CLIENT_THREADS: Thread[] = [
  {
    subject: 'A small hotel in Lisbon',
    start: '2022-05-11T07:25',
    folder: HOTEL,
    messages: [
      [
        'rafael',
        'We have bought a former tile workshop above the river, with room for eighteen bedrooms. Grace Adeyemi says that you are the person to ask. This is the view from the roof:',
        createInlineImage('Roof view.jpg', drawLandscape(PALETTES.dusk, 1)),
      ],
      [
        'nora',
        'With that view I could hardly refuse. Our proposal is attached, and I can be there in the second week of June.',
        createStudioPdf(
          'Casa Verde proposal',
          'Interior design for eighteen bedrooms, the lobby and the bar.',
          [
            ['Survey and concept', '$24,000'],
            ['Detailed design', '$58,000'],
            ['Site supervision', '$31,000'],
          ],
        ),
      ],
      ['rafael', 'Combinado! Inês will book your room and meet you at the airport.'],
    ],
  },
  {
    subject: 'Tiles for the lobby floor',
    start: '2023-03-21T08:10',
    folder: HOTEL,
    messages: [
      [
        'priya',
        'We found four hundred of the original moulds in the cellar. This pattern uses only one of them, turned four ways.',
        createInlineImage('Tile pattern.png', drawTiles(PALETTES.coast)),
      ],
      [
        'ines',
        'The staff love it. My only question is whether it gets slippery when guests come in from the rain.',
      ],
      ['nora', 'We will specify a matte glaze and test it wet before ordering.'],
      ['ines', 'Perfeito. Then you have my approval.'],
    ],
  },
  {
    subject: 'Lighting in the bar',
    start: '2023-09-04T06:48',
    folder: HOTEL,
    messages: [
      [
        'amelie',
        'I suggest three brass pendants at different heights, dimming to candle colour after nine. Nothing in the ceiling at all.',
        createFile('Bar lighting.jpg', drawInterior(PALETTES.dusk, 0)),
      ],
      ['nora', 'Beautiful. Will the bartender still be able to read a label?'],
      ['amelie', 'Bien sûr. There is a hidden strip under the back shelf, on its own switch.'],
    ],
  },
  {
    subject: 'Headboards held at customs',
    start: '2024-06-18T05:55',
    folder: HOTEL,
    state: { priority: 1 },
    messages: [
      [
        'ines',
        'The shipment has been at the port since Friday. They want proof of where the oak was grown.',
      ],
      [
        'jonas',
        'My fault, the certificate stayed on my bench. I have sent it to the broker and they expect a release tomorrow.',
      ],
      ['nora', 'Thank you both. The painters can take the third floor first, so we lose nothing.'],
    ],
  },
  {
    subject: 'Final walk-through',
    start: '2024-10-14T09:30',
    folder: HOTEL,
    readers: ['rafael'],
    messages: [
      [
        'nora',
        'Only five things are left, and none should delay the opening.',
        createFile(
          'Remaining work.txt',
          'Room 4: wardrobe door rubs\nRoom 11: reading lamp flickers\nStair: second coat on the handrail\nBar: one cracked tile\nRoof: move the lemon tree out of the wind\n',
        ),
      ],
      ['ines', 'Four are done already. The lemon tree is proving stubborn.'],
    ],
  },
  {
    subject: 'You have been shortlisted',
    start: '2019-02-12T10:05',
    folder: LIBRARY,
    readers: ['maya'],
    messages: [
      [
        'grace',
        'The board met last night and chose three practices from twenty-two. We especially liked that you asked the children what they wanted.',
      ],
      [
        'nora',
        'Wonderful news. They asked for a place to read lying down, and we intend to deliver it.',
      ],
    ],
  },
  {
    subject: 'Reading room layout',
    start: '2019-09-23T14:44',
    folder: LIBRARY,
    messages: [
      [
        'bo',
        'This version keeps every shelf below shoulder height, so one librarian can see the whole floor.',
        createFloorPlanPdf('Library ground floor', [
          'Reading room',
          'Study',
          'Children',
          'Entrance',
          'Returns',
        ]),
      ],
      ['grace', 'How many books do we lose?'],
      ['bo', 'None. The window seats have shelves underneath, which adds about nine hundred.'],
      ['grace', 'Then I have run out of objections.'],
    ],
  },
  {
    subject: 'Can the roof take a skylight?',
    start: '2020-01-15T11:18',
    folder: LIBRARY,
    messages: [
      [
        'nora',
        'We would like an opening of two by six metres over the long table. Is that reckless with trusses from 1926?',
      ],
      [
        'farid',
        'Not at all. They are stronger than anything I could buy today. Stay between the third and fourth, and add one steel tie.',
        createStudioPdf('Roof assessment', 'Findings of the inspection on 9 January.', [
          ['Timber', 'Douglas fir'],
          ['Moisture', '11%'],
          ['Spare capacity', '38%'],
        ]),
      ],
    ],
  },
  {
    subject: 'Something under the carpet',
    start: '2021-03-09T08:21',
    folder: LIBRARY,
    state: { isFlagged: true },
    messages: [
      [
        'owen',
        'We lifted the carpet in the entrance and found a mosaic, nearly complete. I have stopped work there until you have seen it.',
        createFile('Mosaic.png', drawTiles(PALETTES.clay)),
      ],
      ['nora', 'Do not let anyone near it with a drill. I am on my way.'],
      ['grace', 'Our oldest volunteer remembers it! She says there is a compass rose by the door.'],
    ],
  },
  {
    subject: 'Ten thousand visitors',
    start: '2021-11-30T16:12',
    folder: LIBRARY,
    readers: ['bo', 'theo'],
    messages: [
      [
        'grace',
        'We passed ten thousand visitors in our first month, twice the old record. Yesterday a boy fell asleep in the window seat with an atlas on his chest.',
      ],
      ['nora', 'That is the best review we have ever had.'],
    ],
  },
  {
    subject: 'Help with a very narrow shop',
    start: '2016-04-06T05:40',
    folder: BAKERY,
    messages: [
      [
        'marta',
        'I have signed for a shop that is eleven feet wide. I need an oven, a counter and twelve seats. Everyone says it cannot be done.',
      ],
      [
        'nora',
        'It can be done with ten seats and a bench outside. Shall I come by on Saturday with a tape measure?',
      ],
      ['marta', 'Come early. There will be poppy seed rolls.'],
    ],
  },
  {
    subject: 'Counter: ash or walnut?',
    start: '2016-07-19T13:27',
    folder: BAKERY,
    messages: [
      [
        'jonas',
        'Walnut is six hundred more and will show every grain of flour. I would take the ash and oil it twice a year.',
      ],
      ['marta', 'Ash, then. I will spend the difference on a better grinder.'],
      [
        'nora',
        'Here is how it looks with the green walls.',
        createInlineImage('Counter.jpg', drawInterior(PALETTES.forest, 2)),
      ],
    ],
  },
  {
    subject: 'The shop next door is free',
    start: '2022-09-01T06:15',
    folder: BAKERY,
    messages: [
      ['marta', 'The cobbler is retiring. If we knock through, I finally get my twelve seats.'],
      ['nora', 'You get twenty-six. I have had that drawing in a drawer for six years.'],
    ],
  },
  {
    subject: '町家の内覧のご案内',
    start: '2024-04-09T17:20',
    folder: KYOTO,
    messages: [
      [
        'hanako',
        'お問い合わせありがとうございます。築九十年の町家が一軒ございます。中庭があり、鴨川まで歩いて五分です。',
        createFile('東山の眺め.jpg', drawLandscape(PALETTES.dawn, 3)),
      ],
      ['bo', 'ぜひ拝見したいです。五月十四日の午後はいかがでしょうか。'],
      ['hanako', '承知しました。午後二時に現地でお待ちしております。'],
    ],
  },
  {
    subject: '改修工事のお見積り',
    start: '2024-08-21T18:02',
    folder: KYOTO,
    messages: [
      [
        'taro',
        'お見積りをお送りします。柱と梁の状態は良好ですので、補強は最小限で済みます。',
        createStudioPdf('改修工事見積書', '町家一階の改修工事', [
          ['木工事', '¥2,400,000'],
          ['左官工事', '¥860,000'],
          ['電気工事', '¥540,000'],
        ]),
      ],
      ['nora', 'ありがとうございます。Please keep the earthen walls wherever they are sound.'],
      ['taro', 'かしこまりました。土壁はできる限り残します。'],
    ],
  },
];
