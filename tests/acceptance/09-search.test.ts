import { createRecords } from '../../dev/fixtures/olmBuilder';
import { createIndexedArchive } from '../support/searchFixtures';

test('acceptance check 9: Search', async () => {
  const { listSubjects } = await createIndexedArchive({
    mails: [
      ...createRecords(48),
      { subject: 'Has the word', html: '<p>明日の<b>会議</b>の資料を送ります。</p>' },
      { subject: 'Has its characters', text: '議会で会う予定です。展示会、議事録。' },
    ],
  });

  expect(await listSubjects({ text: '会議' })).toEqual(['Has the word']);
});
