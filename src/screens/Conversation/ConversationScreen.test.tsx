import fs from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../tests/support/readerScreens';
import { renderApp } from '../../../tests/support/renderApp';
import { importAndIndex, listAllResults } from '../../../tests/support/searchFixtures';
import { createTemporaryDirectory, createTestContext } from '../../../tests/support/testContext';
import { listRecentJobs } from '../../services/export/jobQueries';

const QUESTION = { text: 'The question', messageId: 'a@x', sentTime: Date.UTC(2020, 0, 1) };
const ANSWER = {
  text: 'The answer',
  inReplyTo: 'a@x',
  sentTime: Date.UTC(2020, 0, 2),
  folder: 'Archive',
};

async function renderConversation(mails, contextOptions = {}) {
  const context = await createTestContext({ unlocked: true, ...contextOptions });
  await importAndIndex(context, { mails });
  const [{ item }] = await listAllResults(context, {});
  await renderApp(context, { name: 'Conversation', params: { itemId: item.id } });
  return context;
}

test('shows the thread oldest first, with the folder of each mail', async () => {
  await renderConversation([QUESTION, ANSWER]);

  const [firstRow, secondRow] = screen.getAllByRole('button', { name: /, in / });

  expect(firstRow).toHaveTextContent(/The question.*Inbox/);
  expect(secondRow).toHaveTextContent(/The answer.*Archive/);
});

test('next in the viewer follows the thread', async () => {
  await renderConversation([QUESTION, ANSWER]);
  await pressButton(/The question/);

  await pressButton('Next item');

  await waitFor(() => expect(screen.getByTestId('html-view').props.html).toContain('The answer'));
});

test('shows a notice for a thread of one mail', async () => {
  await renderConversation([QUESTION]);

  expect(screen.getByText(/^No other email/)).toBeOnTheScreen();
});

test('prints the thread as one document', async () => {
  const documents = [];
  const context = await renderConversation([QUESTION, ANSWER], {
    wrapAdapters: () => ({
      printer: {
        async printToFile(html) {
          const pdfPath = `${createTemporaryDirectory()}/print.pdf`;
          documents.push(html);
          fs.writeFileSync(pdfPath, '%PDF-');
          return pdfPath;
        },
      },
    }),
  });

  await pressButton('Export as one PDF');

  await waitFor(() => expect(listRecentJobs(context)).toMatchObject([{ state: 'done' }]));
  expect(documents).toEqual([expect.stringMatching(/The question[^]*The answer/)]);
});
