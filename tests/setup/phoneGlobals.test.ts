test('engine tests have no Buffer global', () => {
  expect(globalThis).not.toHaveProperty('Buffer');
});

test('engine tests have a TextDecoder for UTF-8 only', () => {
  expect(() => new TextDecoder('shift_jis')).toThrow();
});
