import { findHighlights } from './highlights';
import { parseSearchTerms } from './searchTerms';

test.each([
  ['the whole word of a prefix', 'An Invoice, not a voice', 'invo', ['Invoice']],
  ['every term', 'b a c a', 'a b', ['b', 'a', 'a']],
  ['a word with accents', 'Straße zum Cafe\u0301', 'strasse cafe', ['Straße', 'Cafe\u0301']],
  ['a phrase as one range', 'red fox, red hen', '"red hen"', ['red hen']],
  ['only the matching ideographs', '明日の会議です', '会議', ['会議']],
  ['half-width kana with their voicing marks', 'ｶﾞｲﾄﾞﾌﾞｯｸ', 'ガイド', ['ｶﾞｲﾄﾞ']],
  ['overlapping terms once', '東京都', '東京 京都', ['東京都']],
  ['a word after an emoji', '🥳 party', 'party', ['party']],
])('highlights %s', (_description, text, query, expectedMatches) => {
  const ranges = findHighlights(text, parseSearchTerms(query));

  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expectedMatches);
});
