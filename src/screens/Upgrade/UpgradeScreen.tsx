import type { ReactElement } from 'react';
import { BrandTile } from '../../components/BrandTile';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { CenteredContent } from '../../components/layout/CenteredContent';
import { Headline } from '../../components/layout/Headline';
import { Notice } from '../../components/Notice';
import { Row, type RowProps } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useServiceContext } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { ScreenProps } from '../../navigation/routes';
import { PurchaseActions } from './PurchaseActions';
import { useContinueAfterUnlock } from './useContinueAfterUnlock';

const FEATURES: RowProps[] = [
  {
    tileIcon: 'albums',
    tone: 'blue',
    title: 'Read without converting',
    caption: 'Emails, events, contacts, notes',
  },
  {
    tileIcon: 'search',
    tone: 'amber',
    title: 'Search everything',
    caption: 'In the app and from Spotlight',
  },
  {
    tileIcon: 'print',
    tone: 'purple',
    title: 'PDF and web pages',
    caption: 'One item or the whole archive',
  },
  {
    tileIcon: 'attach',
    tone: 'green',
    title: 'Attachments and addresses',
    caption: 'Extract them all at once',
  },
  {
    tileIcon: 'grid',
    tone: 'blue',
    title: 'Spreadsheets',
    caption: 'Emails, events, contacts as CSV',
  },
  {
    tileIcon: 'hand-left',
    tone: 'amber',
    title: 'Drag and drop',
    caption: 'Carry any item into another app',
  },
];

export function UpgradeScreen({ navigation }: ScreenProps<'Upgrade'>): ReactElement {
  const theme = useTheme();
  const { billing } = useServiceContext();
  const isOwned = useContinueAfterUnlock();
  const closeScreen = (): void => navigation.goBack();

  function renderFooter(): ReactElement {
    if (isOwned) {
      return <Button label="Done" onPress={closeScreen} />;
    }
    if (billing.isSupported) {
      return <PurchaseActions />;
    }
    return (
      <>
        <Notice
          severity="info"
          title="Pro is for iPhone and iPad"
          detail="Converting email, calendars, contacts and notes is free on this device."
        />
        <Button variant="secondary" label="Done" onPress={closeScreen} />
      </>
    );
  }

  return (
    <Screen
      hasBackButton={false}
      actions={
        <IconButton icon="close" label="Close" color={theme.textSecondary} onPress={closeScreen} />
      }
      footer={renderFooter()}
    >
      <CenteredContent>
        <Headline
          illustration={<BrandTile icon={isOwned ? 'checkmark-circle' : 'lock-open'} size={72} />}
          title="Mailtrunk Pro"
          caption={
            isOwned ? 'Everything is unlocked. Thank you.' : 'Pay once. Converting stays free.'
          }
        />
        <Card>
          {FEATURES.map((feature) => (
            <Row key={feature.title} {...feature} />
          ))}
        </Card>
      </CenteredContent>
    </Screen>
  );
}
