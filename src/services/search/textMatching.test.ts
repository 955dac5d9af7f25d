import * as fc from 'fast-check';
import { createIndexedArchive } from '../../../tests/support/searchFixtures';

async function countResults(body, text) {
  const { listResults } = await createIndexedArchive({
    mails: [{ subject: null, from: null, to: [], text: body }],
  });
  return (await listResults({ text })).length;
}

test.each([
  ['a word in another case', 'Quarterly REPORT', 'report'],
  ['a prefix', 'the invoice', 'invo'],
  ['a one-letter prefix', 'the invoice', 'i'],
  ['words in any order', 'lease for Kyoto', 'kyoto lease'],
  ['a phrase', 'the signed lease', '"signed lease"'],
  ['a phrase in typographic quotes', 'the signed lease', '“signed lease”'],
  ['a phrase that is still being typed', 'the signed lease', '"signed lea'],
  ['a word without its accents', 'Café Zürich', 'cafe zurich'],
  ['a word with accents that the text lacks', 'resume', 'RÉSUMÉ'],
  ['a decomposed accent', 'Ame\u0301lie', 'amélie'],
  ['letters that do not decompose', 'Straße in Łódź, Tromsø', 'strasse lodz tromso'],
  ['Greek without accents', 'Οδός Αθηνάς', 'ΟΔΟΣ αθηνασ'],
  ['Cyrillic in another case', 'Привет, Пётр', 'петр ПРИВ'],
  ['Arabic without vowel marks', 'مَرْحَبًا', 'مرحبا'],
  ['a Hindi word', 'नमस्ते दुनिया', 'दुनिया'],
  ['full-width letters', 'ＡＢＣ１２３', 'abc123'],
  ['half-width kana', 'ｶﾞｲﾄﾞﾌﾞｯｸ', 'ガイド'],
  ['one Japanese character', '私の猫です', '猫'],
  ['two Chinese characters', '明天开会讨论预算', '讨论'],
  ['a Korean word before its particle', '내일 회의가 있습니다', '회의'],
  ['one Korean syllable', '내 책이 없다', '책'],
  ['a Thai word', 'พรุ่งนี้มีประชุมตอนเช้า', 'ประชุม'],
  ['a character outside the BMP', '𠮷野家で', '𠮷野'],
  ['mixed scripts', '新しいiPhone用ケース', 'iphone用'],
  ['a Latin word between kana', '新しいiPhone用ケース', 'iphone'],
  ['digits between ideographs', '今年の第3四半期の', '第３四半期'],
  ['a Japanese word that was wrapped', '明日の会\n議です', '会議'],
  ['a word after an emoji', '🥳party', 'party'],
  ['a word before a trademark sign', 'Acme™ tools', '"acme"'],
  ['a word with a soft hyphen', 'Versiche\u00ADrung', 'versicherung'],
  ['an address', 'write to bo.chen@example.com', 'bo.chen@exam'],
  ['an operator of FTS5 as a word', 'near or not', 'NEAR OR NOT'],
])('finds %s', async (_description, body, text) => {
  expect(await countResults(body, text)).toBe(1);
});

test.each([
  ['the middle of a word', 'the invoice', 'voice'],
  ['text that lacks one word', 'lease for Kyoto', 'lease osaka'],
  ['a phrase in another order', 'the signed lease', '"lease signed"'],
  ['a closed phrase as a prefix', 'the signed leases', '"signed lease"'],
  ['ideographs in another order', '議会です', '会議'],
  ['ideographs across punctuation', '展示会、議事録', '会議'],
  ['kana with another voicing', 'バス', 'パス'],
  ['a Korean syllable by its start', '한국', '하'],
  ['text without a word', 'anything', '*'],
])('does not find %s', async (_description, body, text) => {
  expect(await countResults(body, text)).toBe(0);
});

test('any text is a valid query', async () => {
  const { listResults } = await createIndexedArchive({ mails: [{ text: 'a b 会議' }] });
  const syntax = fc.constantFrom(...'"*^:(){}-+\'\\ \0\uD800\uE000\uE001a会', ' AND ', 'NEAR(');
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: syntax }));

  await fc.assert(
    fc.asyncProperty(texts, async (text) => {
      expect((await listResults({ text })).length).toBeLessThanOrEqual(1);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a body is found by any of its whitespace-separated parts', async () => {
  const unit = fc.constantFrom(...'aZ9é会のｶﾞ한ß-.、 😀İ');
  const bodies = fc.sample(fc.string({ unit, minLength: 5 }), { seed: 1, numRuns: 100 });
  const { listSubjects } = await createIndexedArchive({
    mails: bodies.map((text, index) => ({ subject: `#${index}`, text })),
  });

  for (const [index, body] of bodies.entries()) {
    for (const text of body.split(' ').filter((part) => /[\p{L}\p{N}]/u.test(part))) {
      expect(await listSubjects({ text }, 100)).toContain(`#${index}`);
    }
  }
});
