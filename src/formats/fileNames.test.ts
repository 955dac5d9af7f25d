import * as fc from 'fast-check';
import { buildItemFileName, sanitizeFileName, UniqueNameAllocator } from './fileNames';

const OPTIONS = { seed: 1, numRuns: 500 };

const nameArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom('.', '..', ' ', '/', '\\', 'CON', 'nul', '\u202e', '\ud83d', '\0', '.pdf'),
      fc.constantFrom('会', '한', '😀', 'é', 'a').map((character) => character.repeat(45)),
      fc.string({ unit: 'binary', maxLength: 4 }),
    ),
    { maxLength: 8 },
  )
  .map((parts) => parts.join(''));

function expectLegalName(name) {
  expect(name).toMatch(/^[^. ](?:.*[^. ])?$/su);
  expect(name).not.toMatch(/[<>:"/\\|?*\0-\x1f\u202a-\u202e\ud800-\udfff]/u);
  expect(name).not.toMatch(/^(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$)/i);
  expect(name).toBe(name.normalize('NFC'));
  expect(name.length).toBeLessThanOrEqual(100);
  expect(new TextEncoder().encode(name.normalize('NFD')).length).toBeLessThanOrEqual(240);
}

test('any text becomes a legal name', () => {
  fc.assert(
    fc.property(nameArbitrary, (name) => expectLegalName(sanitizeFileName(name))),
    OPTIONS,
  );
});

test('any item name is legal and keeps its ordinal and extension', () => {
  const naming = fc.constantFrom('dateSubjectId', 'dateSenderSubjectId', 'subjectDateId');
  const dateUtc = fc.constantFrom(null, 0);
  const item = fc.record({ subject: nameArbitrary, sender: nameArbitrary, dateUtc });
  fc.assert(
    fc.property(item, naming, (fields, emlNaming) => {
      const name = buildItemFileName({ ...fields, ordinal: 123456 }, '.eml', emlNaming);

      expectLegalName(name);
      expect(name).toMatch(/_123456\.eml$/);
    }),
    OPTIONS,
  );
});

test('allocated names are legal and distinct', () => {
  fc.assert(
    fc.property(fc.array(nameArbitrary, { maxLength: 4 }), (names) => {
      const allocator = new UniqueNameAllocator();

      const allocated = [...names, ...names].map((name) => allocator.allocateFileName(name));

      allocated.forEach(expectLegalName);
      expect(new Set(allocated.map((name) => name.toLowerCase())).size).toBe(allocated.length);
    }),
    OPTIONS,
  );
});

test.each([
  ['../../etc/passwd', 'etcpasswd'],
  ['CON.txt', '_CON.txt'],
  ['invoice\u202efdp.exe', 'invoicefdp.exe'],
  ['???', 'Untitled'],
  [`${'a'.repeat(200)}.pdf`, `${'a'.repeat(96)}.pdf`],
])('%j becomes %j', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});

test('names that differ in case or normalization are numbered', () => {
  const allocator = new UniqueNameAllocator();

  const names = ['Café.pdf', 'CAFE\u0301.pdf', 'Café 2.pdf'].map((name) =>
    allocator.allocateFileName(name),
  );

  expect(names).toEqual(['Café.pdf', 'CAFÉ 2.pdf', 'Café 2 2.pdf']);
});
