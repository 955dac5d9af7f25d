import { exportFixture } from '../../../tests/support/fixtures';

/** At this length, a pattern that takes quadratic time would take minutes. */
const INPUT_LENGTH = 300_000;

const UNTERMINATED_TOKENS = [
  '<',
  '<meta ',
  '<!--',
  '<style>',
  '&#',
  '=?a?q?',
  'a.',
  'a@',
  '\n>',
  ' ',
];

test.each(UNTERMINATED_TOKENS)('mail that repeats %j at length is exported', async (token) => {
  const text = `${token.repeat(INPUT_LENGTH / token.length)}!`;
  const mails = [
    { subject: text, text: `From ${text}` },
    { html: `<p>${text}` },
    {
      source: `Content-Type: text/plain; a${text}\nContent-Transfer-Encoding: quoted-printable\n\n${text}`,
    },
  ];

  const { job } = await exportFixture({ mails }, ['mbox', 'csvMail', 'csvAddresses']);

  expect(job).toMatchObject({ state: 'done', processed: 3, skipped: 0 });
});
