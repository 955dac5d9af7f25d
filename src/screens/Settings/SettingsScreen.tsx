import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useServiceContext } from '../../contexts/AppContext';
import type { ScreenProps } from '../../navigation/routes';
import { updateSettings } from '../../services/settings/updateSettings';
import { useIsUnlocked, useSettings } from '../../stores/serviceStore';
import type { Appearance } from '../../types/settings';
import { DefaultLocationRow } from './DefaultLocationRow';
import { EmlNamingRow } from './EmlNamingRow';
import { StorageSection } from './StorageSection';
import { SystemSearchSection } from './SystemSearchSection';

const APPEARANCE_OPTIONS: { value: Appearance; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const context = useServiceContext();
  const { appearance } = useSettings();
  const isUnlocked = useIsUnlocked();

  return (
    <Screen title="Settings">
      <Card>
        <Row
          tileIcon={isUnlocked ? 'checkmark-circle' : 'lock-open'}
          tone={isUnlocked ? 'green' : 'blue'}
          title="Mailtrunk Pro"
          caption={isUnlocked ? 'Unlocked' : 'Read and search your archives'}
          onPress={() => navigation.navigate('Upgrade')}
        />
      </Card>
      <Section title="Converting">
        <Card>
          <EmlNamingRow />
          {context.outputLocations.isSupported && <DefaultLocationRow />}
        </Card>
      </Section>
      {context.systemSearch.isSupported && <SystemSearchSection />}
      <Section title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => updateSettings(context, { appearance: value })}
        />
      </Section>
      <StorageSection />
      <Card>
        <Row
          tileIcon="information-circle"
          tone="neutral"
          title="About Mailtrunk"
          caption="Version, privacy and licences"
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Screen>
  );
}
