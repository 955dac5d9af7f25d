import { drawLandscape, PALETTES } from '../drawings/scenes';
import { createFile } from '../files';
import type { Thread } from './thread';

const FAMILY = 'Personal/Family';
const FRIENDS = 'Personal';

export const PERSONAL_THREADS: Thread[] = [
  {
    subject: 'Midsummer at the lake',
    start: '2024-05-26T10:30',
    folder: FAMILY,
    state: { categories: ['Family'] },
    messages: [
      [
        'karin',
        'The cottage is ours from the 19th. Erik is bringing the children, so you have the boathouse. It looked like this yesterday.\n\nKram,\nMamma',
        createFile('Sjön.jpg', drawLandscape(PALETTES.coast, 2)),
      ],
      ['nora', 'The boathouse is the best room anyway. I land in Stockholm on Thursday morning.'],
      ['erik', 'I will pick you up. Bring a sweater, whatever the forecast says.'],
    ],
  },
  {
    subject: 'Grandma’s cardamom buns',
    start: '2020-04-12T09:14',
    folder: FAMILY,
    state: { isFlagged: true },
    messages: [
      ['nora', 'Mine keep coming out flat. What am I doing wrong?'],
      [
        'karin',
        'Your milk is too hot. I have typed out her card, including the part she never told the neighbours.',
        createFile(
          'Kardemummabullar.txt',
          'Kardemummabullar\n\n500 ml milk, finger warm\n50 g fresh yeast\n150 g butter\n90 g sugar\n800 g flour\n2 tbsp cardamom, crushed by hand\n\nLet the dough rise twice. Bake for 8 minutes at 240 °C.\nThe secret: brush with syrup while hot.\n',
        ),
      ],
      ['nora', 'They rose! The whole stairwell smells like her kitchen.'],
    ],
  },
  {
    subject: 'Seventieth birthday plans (secret)',
    start: '2022-01-17T12:08',
    folder: FAMILY,
    messages: [
      [
        'erik',
        'She says she wants nothing, which means the night train north and a proper dinner. Shall we split it?',
      ],
      ['nora', 'Yes. I will make the album if you scan the slides in the attic.'],
      ['erik', 'There are eleven boxes. You owe me.'],
    ],
  },
  {
    subject: 'She is here!',
    start: '2018-08-03T04:51',
    folder: FAMILY,
    readers: ['karin'],
    messages: [
      ['erik', 'Alva arrived at 11:20, 3.4 kilos and furious about it. Everyone is well.'],
      ['nora', 'I am crying at my desk. Kiss them both from me. Looking at flights now.'],
    ],
  },
  {
    subject: 'Pictures from the ridge',
    start: '2023-08-14T20:22',
    folder: FRIENDS,
    readers: ['marcus'],
    messages: [
      [
        'julia',
        'My legs have almost forgiven you. It was worth getting up at four for these.',
        createFile('Sunrise.jpg', drawLandscape(PALETTES.dawn, 0)),
        createFile('Treeline.jpg', drawLandscape(PALETTES.forest, 4)),
        createFile('Way down.jpg', drawLandscape(PALETTES.clay, 5)),
      ],
      ['nora', 'Same weekend next year? I promise a shorter shortcut.'],
    ],
  },
  {
    subject: 'Book club moves to Tuesday',
    start: '2021-10-04T19:03',
    folder: FRIENDS,
    messages: [
      [
        'marcus',
        'My choir has taken Wednesdays. Does the first Tuesday of the month suit you? It also gives us six more days for the last 300 pages.',
      ],
      ['julia', 'Tuesday is fine. I have not started, but I have opinions.'],
      ['nora', 'My place this time. There will be soup.'],
    ],
  },
  {
    subject: 'Do you still have my ladder?',
    start: '2017-06-10T11:45',
    folder: FRIENDS,
    messages: [
      ['marcus', 'No hurry, but the cherries are ripe and the crows know it.'],
      ['nora', 'It has been holding up my bookshelf since March. You will have it back by noon.'],
    ],
  },
];
