import type { ReactElement } from 'react';
import { BrandTile } from '../../components/BrandTile';
import { Card } from '../../components/Card';
import { Headline } from '../../components/layout/Headline';
import { Row, type RowProps } from '../../components/Row';
import { Screen } from '../../components/Screen';

const STATEMENTS: RowProps[] = [
  {
    tileIcon: 'phone-portrait',
    tone: 'blue',
    title: 'Nothing is uploaded',
    caption:
      'Archives are read and converted on this device. There is no account, no analytics and no advertising.',
  },
  {
    tileIcon: 'eye-off',
    tone: 'purple',
    title: 'Senders cannot track you',
    caption:
      'Remote images and scripts in emails are blocked, also in PDFs and web pages. A link shows where it leads before it opens.',
  },
  {
    tileIcon: 'cloud-offline',
    tone: 'amber',
    title: 'Left out of backups',
    caption:
      'Archives and the exports kept in Mailtrunk are not part of your device backup, so keep your original .olm file.',
  },
  {
    tileIcon: 'share',
    tone: 'green',
    title: 'You decide what leaves',
    caption:
      'Files go elsewhere only when you share, save or drag them. Spotlight sees subjects, senders and previews only if you turn it on.',
  },
  {
    tileIcon: 'card',
    tone: 'blue',
    title: 'Apple handles the purchase',
    caption:
      'Mailtrunk contacts the App Store only for the price and your purchase. It never sees your name or payment details.',
  },
  {
    tileIcon: 'trash',
    tone: 'red',
    title: 'Deleting is final',
    caption:
      'Deleting an archive removes Mailtrunk’s copy and its search index. Your original file is never changed.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <Headline
        illustration={<BrandTile icon="shield-checkmark" size={72} />}
        title="Your mail stays yours"
        caption="Mailtrunk collects no data about you."
      />
      <Card>
        {STATEMENTS.map((statement) => (
          <Row key={statement.title} {...statement} />
        ))}
      </Card>
    </Screen>
  );
}
