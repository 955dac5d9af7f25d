import * as fc from 'fast-check';
import { exportFixture } from '../../../tests/support/fixtures';
import { parseMessage, splitMbox } from '../../../tests/support/mailOutput';

const MAIL_COUNT = 150;

/** Pieces that are special in a header, a MIME body or an mbox file. */
const fragment = fc.oneof(
  fc.constantFrom('From ', '>From ', '--=_Mailtrunk_mixed', '=?', '?=', '"', '\\', ';', ',', '%41'),
  fc.constantFrom(' ', '<', '&amp;', '=20', '会議', '😀', 'é', 'x'.repeat(300)),
  fc.stringMatching(/^[!-~]{1,12}$/),
);
const line = fc.array(fragment, { maxLength: 10 }).map((parts) => parts.join(''));
const label = line.map((text) => `a${text.replace(/ +/g, ' ')}z`);

const mailArbitrary = fc.record({
  subject: label,
  from: fc.record({ name: label, address: fc.constant('ann@example.com') }),
  text: fc.array(line, { maxLength: 8 }).map((lines) => [...lines, 'end'].join('\n')),
  attachments: fc.array(fc.record({ name: label, content: fc.uint8Array({ maxLength: 200 }) }), {
    maxLength: 2,
  }),
});

const READERS = {
  eml: ({ listFiles, readText }) =>
    listFiles()
      .filter((path) => path.endsWith('.eml'))
      .sort((left, right) => getOrdinal(left) - getOrdinal(right))
      .map(readText),
  mbox: ({ readText }) => splitMbox(readText('Mail (MBOX)/Inbox.mbox')),
};

function getOrdinal(path) {
  return Number(/_(\d+)\.eml$/.exec(path)[1]);
}

test.each(['eml', 'mbox'])('postal-mime reads generated mail back from %s', async (output) => {
  const mails = fc.sample(mailArbitrary, { seed: 1, numRuns: MAIL_COUNT });

  const sources = READERS[output](await exportFixture({ mails }, [output]));

  expect(sources).toHaveLength(MAIL_COUNT);
  for (const [index, source] of sources.entries()) {
    const message = await parseMessage(source);
    expect(source).not.toMatch(/^[^\r\n]{999}/m);
    expect({
      subject: message.subject,
      from: message.from,
      text: message.text.trimEnd(),
      attachments: message.attachments.map(({ filename, content }) => ({
        name: filename,
        content: new Uint8Array(content),
      })),
    }).toEqual(mails[index]);
  }
});
