import { buildMailXml } from '../../dev/fixtures/mailXml';
import { concatenateBytes, encodeUtf8 } from '../utils/bytes';
import { parseRecord } from './parseRecord';
import { findRepeatedBody, removeRepeatedBody } from './repeatedBody';
import { parseXml } from './xml/parseXml';

const OPTIONS = { resolveAttachment: () => ({ type: 'missing' }), fallbackDate: 0 };

const decodeBytes = (bytes) => new TextDecoder().decode(bytes);

function findRange(bytes) {
  const xml = decodeBytes(bytes);
  return findRepeatedBody(bytes, xml, parseXml(xml));
}

test('a message is the same without the first copy of its body', () => {
  const xml = buildMailXml({ html: '<p>会議 😀</p>', attachments: [{ name: '見積書.pdf' }] });
  const bytes = encodeUtf8(xml);

  const shortenedXml = decodeBytes(removeRepeatedBody(bytes, findRange(bytes)));

  expect(shortenedXml).toContain('"></OPFMessageCopyBody>');
  expect(parseRecord('mail', shortenedXml, OPTIONS)).toEqual(parseRecord('mail', xml, OPTIONS));
});

test('two different bodies are both kept', () => {
  const xml = buildMailXml({ html: '<p>Rich</p>', elements: { OPFMessageCopyBody: 'Plain' } });

  expect(findRange(encodeUtf8(xml))).toBeNull();
});

test('a record with a BOM is left whole', () => {
  expect(findRange(encodeUtf8(`\ufeff${buildMailXml({})}`))).toBeNull();
});

test('a record with invalid UTF-8 before the body is left whole', () => {
  const [head, tail] = buildMailXml({ attachments: [{ name: '|.pdf' }] })
    .split('|')
    .map(encodeUtf8);

  expect(findRange(concatenateBytes([head, Uint8Array.of(0xff), tail]))).toBeNull();
});
