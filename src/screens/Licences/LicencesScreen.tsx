import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Separator } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { useTheme } from '../../contexts/ThemeContext';
import { formatCount } from '../../utils/format';
import packages from './licences.generated.json';

type LicensedPackage = (typeof packages)[number];

/** Licence files are wrapped at about 80 columns, which a phone would wrap a second time. */
function unwrapLines(text: string): string {
  return text
    .split(/\r?\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function getLicenceText({ text, licence }: LicensedPackage): string {
  return text
    ? unwrapLines(text)
    : `Its authors publish this package under the ${licence} licence, without a separate notice.`;
}

export function LicencesScreen(): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null);

  return (
    <Screen
      title="Licences"
      subtitle={`Built with ${formatCount(packages.length, 'open-source package')}`}
      isScrollable={false}
    >
      <FlashList
        data={packages}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        ItemSeparatorComponent={Separator}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        renderItem={({ item }) => (
          <View style={{ backgroundColor: theme.card }}>
            <Row
              title={item.name}
              caption={`${item.version} · ${item.licence}`}
              onPress={() => setOpenPackage(item)}
            />
          </View>
        )}
      />
      {openPackage && (
        <Sheet isVisible title={openPackage.name} onClose={() => setOpenPackage(null)}>
          <AppText variant="caption" selectable>
            {getLicenceText(openPackage)}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}
