import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { CardList } from '../../components/layout/CardList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { formatCount } from '../../utils/format';
import { collapseWhitespace } from '../../utils/text';
import packages from './licences.generated.json';

type LicensedPackage = (typeof packages)[number];

/** Licence files are wrapped at about 80 columns, which a phone would wrap a second time. */
function unwrapLines(text: string): string {
  return text
    .split(/\r?\n\s*\n/)
    .map(collapseWhitespace)
    .join('\n\n');
}

function getLicenceText({ text, licence }: LicensedPackage): string {
  return text
    ? unwrapLines(text)
    : `Its authors publish this package under the ${licence} licence, without a separate notice.`;
}

export function LicencesScreen(): ReactElement {
  const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null);

  return (
    <Screen
      title="Licences"
      subtitle={`Built with ${formatCount(packages.length, 'open-source package')}`}
      isScrollable={false}
    >
      <CardList
        rows={packages}
        getKey={({ name, version }) => `${name}@${version}`}
        hasBottomInset
        renderRow={(licensedPackage) => (
          <Row
            title={licensedPackage.name}
            caption={`${licensedPackage.version} · ${licensedPackage.licence}`}
            onPress={() => setOpenPackage(licensedPackage)}
          />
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
