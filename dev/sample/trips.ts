interface Trip {
  city: string;
  timeZone: string;
  /** The local date of the departure; the appointment is two days later. */
  date: string;
  purpose: string;
}

export const TRIPS: Trip[] = (
  [
    ['Chicago', 'America/Chicago', '2016-06-11', 'Furniture fair'],
    ['Milan', 'Europe/Rome', '2017-04-03', 'Design week'],
    ['Stockholm', 'Europe/Stockholm', '2018-08-09', 'Meet Alva'],
    ['New York', 'America/New_York', '2019-05-18', 'Library tour'],
    ['London', 'Europe/London', '2019-09-14', 'Timber conference'],
    ['Lisbon', 'Europe/Lisbon', '2022-06-06', 'Survey the tile workshop'],
    ['Taipei', 'Asia/Taipei', '2023-04-17', '參觀林氏織品'],
    ['Paris', 'Europe/Paris', '2023-09-11', 'Lighting mock-up at Atelier Lumen'],
    ['Sydney', 'Australia/Sydney', '2024-03-12', 'Opening talk, Southern Design Week'],
    ['Osaka', 'Asia/Tokyo', '2024-05-12', '町家の内覧'],
    ['Shanghai', 'Asia/Shanghai', '2024-09-21', '参观青禾陶瓷展厅'],
    ['Lisbon', 'Europe/Lisbon', '2024-10-25', 'Casa Verde opening'],
  ] as const
).map(([city, timeZone, date, purpose]) => ({ city, timeZone, date, purpose }));
