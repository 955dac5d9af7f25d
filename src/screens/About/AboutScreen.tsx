import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import appConfig from '../../../app.json';
import appIcon from '../../../assets/about-icon.png';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Headline } from '../../components/layout/Headline';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { ScreenProps } from '../../navigation/routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <Screen title="About">
      <Headline
        illustration={<Image source={appIcon} alt="" aria-hidden style={styles.icon} />}
        title="Mailtrunk"
        caption={`Version ${appConfig.expo.version}`}
      />
      <Card>
        <Row
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon="document-text-outline"
          title="Open-source licences"
          onPress={() => navigation.navigate('Licences')}
        />
      </Card>
      <Section title="Good to know">
        <Card>
          <Row
            tileIcon="archive"
            title="Made for Outlook for Mac"
            caption="Opens .olm archives from Outlook 2011, 2016 and later, and Office 365."
          />
          <Row
            tileIcon="close-circle"
            tone="neutral"
            title="Windows .pst files are not supported"
            caption="Import the .pst into Outlook for Mac, then export it as an .olm."
          />
          <Row
            tileIcon="funnel"
            tone="neutral"
            title="Mail rules cannot be migrated"
            caption="Set them up again in your new mail app."
          />
        </Card>
      </Section>
      <AppText variant="caption" color="secondary">
        Mailtrunk is not affiliated with or endorsed by Microsoft or Apple. Outlook and Office 365
        are trademarks of Microsoft Corporation. Apple, Mac, iPhone, iPad and Spotlight are
        trademarks of Apple Inc.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { width: 88, height: 88 },
});
