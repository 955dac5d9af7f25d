import { importFixture } from '../../../tests/support/fixtures';
import { INLINE_IMAGE, PNG_BYTES } from '../../../tests/support/inlineImage';
import { createTestContext } from '../../../tests/support/testContext';
import { MAX_EMBEDDED_LENGTH } from '../../formats/html/inlineImages';
import { openItem } from './openItem';

async function openOnlyItem(description, unlocked = true) {
  const context = await createTestContext({ unlocked });
  await importFixture(context, description);
  return openItem(context, 1);
}

const openBody = async (mail) => (await openOnlyItem({ mails: [mail] })).body;

test('a free user cannot open an item', async () => {
  await expect(openOnlyItem({ mails: [{}] }, false)).rejects.toMatchObject({ code: 'locked' });
});

test('an item that does not exist is reported', async () => {
  await expect(openOnlyItem({})).rejects.toMatchObject({ code: 'itemNotFound' });
});

test('markup in a plain-text mail stays text', async () => {
  expect((await openBody({ text: '<b>a</b>\nb' })).html).toContain('&lt;b&gt;a&lt;/b&gt;<br>b');
});

test('a body of only blank paragraphs counts as absent', async () => {
  expect(await openBody({ html: '<div><p>&nbsp;</p>\n<br></div>' })).toBeNull();
});

test('each remote image is counted once', async () => {
  const body = await openBody({
    html: `<img src="https://example.com/a"><img src="https://example.com/a">
      <table background="//example.com/b"></table><p style="background:url('http://example.com/c')">Text</p>`,
  });

  expect(body.blockedImageCount).toBe(3);
});

describe('inline images', () => {
  test('a percent-encoded content ID finds an image with a generic type', async () => {
    const body = await openBody({
      html: '<img src="cid:logo%40example">',
      attachments: [{ ...INLINE_IMAGE, mimeType: 'application/octet-stream' }],
    });

    expect(body.html).toContain('<img src="data:image/png;base64,iVBOR');
  });

  test('a part that is not a raster image stays an attachment', async () => {
    const body = await openBody({
      html: '<p>Text</p><img src="cid:logo@example">',
      attachments: [{ ...INLINE_IMAGE, content: '<svg xmlns="http://www.w3.org/2000/svg"/>' }],
    });

    expect(body.html).not.toContain('<img');
    expect(body.embeddedAttachments.size).toBe(0);
  });

  test('repeating a large image cannot grow the document past the limit', async () => {
    const content = new Uint8Array(2_000_000);
    content.set(PNG_BYTES);

    const body = await openBody({
      html: '<img src="cid:logo@example">'.repeat(1000),
      attachments: [{ ...INLINE_IMAGE, content }],
    });

    expect(body.html.length).toBeLessThan(MAX_EMBEDDED_LENGTH);
  });
});

describe('dark mode', () => {
  test('black text becomes light and red text stays red', async () => {
    const body = await openBody({
      html: '<p style="color:windowtext;background:white">Question <font color="red">Answer</font></p>',
    });

    expect(body.darkDeclarations).toBe(
      '--background:transparent;--text-0:#ededed;--text-1:#ff8f8f;',
    );
  });

  test('a mail with a background of its own is not adapted', async () => {
    const body = await openBody({ html: '<table bgcolor="#f0e0c0"><tr><td>Sale</table>' });

    expect(body.darkDeclarations).toBeNull();
  });
});

test.each([
  ['only text', '<p>Bring the plan</p>', false],
  ['a link', '<a href="https://example.com">Join</a>', true],
])('an event description with %s', async (_name, html, hasHtmlBody) => {
  const { body } = await openOnlyItem({ events: [{ html }] });

  expect(body !== null).toBe(hasHtmlBody);
});
