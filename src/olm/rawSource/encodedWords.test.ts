import { decodeEncodedWords } from './encodedWords';

test.each([
  ['=?UTF-8?Q?caf=C3=A9_au_lait?=', 'café au lait'],
  ['=?iso-8859-1?q?caf=E9?=', 'café'],
  ['=?koi8-r?B?8NLJ18XU?=', 'Привет'],
  ['=?Shift_JIS?B?ie+LYw==?=', '会議'],
  ['=?gb2312?B?u+HS6Q==?=', '会议'],
  ['=?big5?B?t3zEsw==?=', '會議'],
  ['=?ks_c_5601-1987?B?yLjAxw==?=', '회의'],
  ['=?utf-8*en?B?YQ?=', 'a'],
])('%s is %s', (word, expected) => {
  expect(decodeEncodedWords(word)).toBe(expected);
});

test('only the whitespace between words is removed', () => {
  expect(decodeEncodedWords('x =?utf-8?Q?a?= =?utf-8?Q?b?= y')).toBe('x ab y');
});

test('a character that is split between two words is joined', () => {
  expect(decodeEncodedWords('=?utf-8?Q?=E4=BC?= =?utf-8?Q?=9A?=')).toBe('会');
});

test('adjacent ISO-2022-JP words have no replacement character between them', () => {
  const word = '=?ISO-2022-JP?B?GyRCMnE1RBsoQg==?=';

  expect(decodeEncodedWords(`${word} ${word}`)).toBe('会議会議');
});

test.each(['=?unknown?Q?a?=', '=?utf-8?X?a?=', 'x =? y ?='])('%s stays as it is', (text) => {
  expect(decodeEncodedWords(text)).toBe(text);
});

test('a control character in a word is dropped', () => {
  expect(decodeEncodedWords('=?utf-8?Q?a=00b?=')).toBe('ab');
});
