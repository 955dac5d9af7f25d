import { drawInterior, drawLandscape, drawTiles, PALETTES } from './drawings/scenes';

export const ORDERS = [
  ['Tracing paper, 6 rolls', 54],
  ['Brass scale ruler', 38],
  ['Basswood sheets', 72.5],
  ['Laser measure', 129],
  ['Cutting mat, A1', 46],
  ['Linen sample binders', 88],
  ['Fineliners, box of 24', 41.75],
  ['Daylight desk lamp', 164],
  ['Model trees, 1:50', 23.4],
  ['Plotter ink', 212],
  ['Cork pinboard', 67],
  ['Dot grid notebooks', 58.8],
  ['Moisture meter', 94],
  ['Watercolour half pans', 36.2],
  ['Archive boxes', 49.9],
  ['Folding rule', 18.5],
] as const;

export const ARTICLES = [
  [
    'The case for the window seat',
    'It takes two feet of floor and becomes the place where everybody wants to be. Five architects explain how deep, how high and which way to face.',
    drawInterior(PALETTES.dawn, 0),
  ],
  [
    'Lime plaster is back',
    'It breathes, it heals its own cracks and it forgives an uneven wall. We spent a week with the last crew in town that mixes it by hand.',
    drawInterior(PALETTES.clay, 1),
  ],
  [
    'One tile, forty floors',
    'A quarter circle on a square is all it takes. A short history of the pattern that mathematicians and masons both claim.',
    drawTiles(PALETTES.coast),
  ],
  [
    'Why restaurants got so loud',
    'Hard surfaces photograph well and sound terrible. An acoustician suggests three fixes that cost less than a new menu.',
    drawInterior(PALETTES.dusk, 3),
  ],
  [
    'A cabin for one winter',
    'Nineteen square metres, one stove and no road. Its builder tells us what she would change, and it is only the door.',
    drawLandscape(PALETTES.coast, 4),
  ],
  [
    'Colours that survive north light',
    'Grey turns blue and white turns grey. These eight warm shades hold their nerve on the darkest afternoon.',
    drawInterior(PALETTES.clay, 5),
  ],
  [
    'The second life of a gym floor',
    'Salvage yards are selling maple with the court lines still on it. We follow one floor from a school to a bookshop.',
    drawTiles(PALETTES.dusk),
  ],
  [
    'In praise of the corridor',
    'Open plans removed the pause between rooms. A new generation of houses is putting it back.',
    drawInterior(PALETTES.coast, 7),
  ],
  [
    'Gardens the size of a table',
    'The courtyards of Kyoto bring light, air and rain into the middle of a narrow house. Here is how they work.',
    drawLandscape(PALETTES.forest, 8),
  ],
] as const;

export const SITE_REPORTS = [
  'Fencing is up and the last books have gone into storage.',
  'The false ceiling is out. The trusses look even better than we hoped.',
  'Rain cost us two days, so we stripped the radiators indoors instead.',
  'The mosaic is boarded over and safe. The conservator starts next month.',
  'The steel tie is in, and Farid has signed it off.',
  'We cut the opening for the skylight. Half the street came to watch.',
  'The glass arrived with one pane cracked. A replacement is ten days away.',
  'Rewiring is finished on the ground floor and passed inspection.',
  'The first coat of plaster is on. Please keep the windows open.',
  'The new ramp is poured, and we have only one paw print to fill.',
  'Jonas has fitted the first window seat. The crew eats lunch in it.',
  'Floors are sanded and oiled. Socks only until Thursday.',
  'The shelving is complete, apart from the corner by the returns desk.',
  'Lights are working and the clock is back above the door.',
  'Cleaning is done and the books return on Monday. It has been a pleasure.',
];

export const NOTICES = [
  [
    '2024-10-02',
    'Your mailbox is almost full',
    'You are using 48.2 GB of 50 GB. Consider exporting older mail to an archive.',
  ],
  [
    '2024-02-19',
    'New scanner by the kitchen',
    'It takes sheets up to A0 and sends them straight to the project folder.',
  ],
  [
    '2023-07-07',
    'File server maintenance on Saturday',
    'Drawings will be unavailable from 8 until noon. Please close them before you leave.',
  ],
  [
    '2022-11-15',
    'Your new laptop is ready',
    'Everything has been copied across. Bring the old one when you collect it.',
  ],
  [
    '2021-05-03',
    'Two-step sign-in starts next week',
    'Setting it up takes five minutes, and Sam can help.',
  ],
] as const;
