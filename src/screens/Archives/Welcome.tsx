import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CenteredContent } from '../../components/layout/CenteredContent';
import { Headline } from '../../components/layout/Headline';
import { NumberedStep } from '../../components/NumberedStep';
import { WelcomeIllustration } from './WelcomeIllustration';

/** What the Archives screen shows until it has an archive. */
export function Welcome(): ReactElement {
  return (
    <CenteredContent>
      <Headline
        illustration={<WelcomeIllustration />}
        title="Add an .olm archive"
        caption={
          'Move your email, calendars, contacts and notes out of Outlook for Mac. Nothing\u00a0is\u00a0uploaded.'
        }
      />
      <Card isPadded>
        <AppText role="heading" variant="strong">
          Export one from Outlook for Mac
        </AppText>
        <NumberedStep number={1}>
          Let Outlook finish syncing, then choose{' '}
          <AppText style={styles.menuCommand}>Tools&nbsp;›&nbsp;Export</AppText> (in 2011:
          File&nbsp;›&nbsp;Export)
        </NumberedStep>
        <NumberedStep number={2}>Select what to keep, and save the file</NumberedStep>
        <NumberedStep number={3}>AirDrop it here, or put it in iCloud Drive</NumberedStep>
      </Card>
      <AppText variant="caption" color="secondary" align="center">
        Converting is free. Importing into Apple Mail takes a Mac.
      </AppText>
    </CenteredContent>
  );
}

const styles = StyleSheet.create({
  menuCommand: { fontWeight: '600' },
});
