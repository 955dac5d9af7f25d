import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { SPACING } from '../../constants/layout';
import { useServiceContext } from '../../contexts/AppContext';
import { buildItemFileName } from '../../formats/fileNames';
import { updateSettings } from '../../services/settings/updateSettings';
import { useSettings } from '../../stores/serviceStore';
import type { EmlNaming } from '../../types/settings';

const NAMING_LABELS: Record<EmlNaming, string> = {
  dateSubjectId: 'Date, subject',
  dateSenderSubjectId: 'Date, sender, subject',
  subjectDateId: 'Subject, date',
};

const EXAMPLE_MAIL = {
  subject: 'Signed lease',
  sender: 'Bo Chen',
  dateUtc: Date.UTC(2024, 10, 28),
  ordinal: 17,
};

export function EmlNamingRow(): ReactElement {
  const context = useServiceContext();
  const { emlNaming } = useSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const exampleName = buildItemFileName(EXAMPLE_MAIL, '.eml', emlNaming);

  return (
    <>
      <Row
        tileIcon="text"
        title="EML file names"
        caption={NAMING_LABELS[emlNaming]}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title="EML file names"
        message="Each name ends with a number, so no two are the same."
        onClose={() => setIsSheetVisible(false)}
      >
        <Card isPadded style={styles.example}>
          <IconTile icon="mail" />
          <View aria-live="polite" style={styles.exampleText}>
            <AppText variant="caption" color="secondary">
              Example
            </AppText>
            <AppText variant="label">{exampleName}</AppText>
          </View>
        </Card>
        <View role="radiogroup" aria-label="EML file names">
          <Card>
            {(Object.keys(NAMING_LABELS) as EmlNaming[]).map((naming) => (
              <ChoiceRow
                key={naming}
                control="radio"
                title={NAMING_LABELS[naming]}
                isChecked={naming === emlNaming}
                onChange={() => updateSettings(context, { emlNaming: naming })}
              />
            ))}
          </Card>
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  example: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  exampleText: { flex: 1 },
});
