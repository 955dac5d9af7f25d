import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { SPACING } from '../../constants/layout';
import { useAddArchive } from '../../hooks/useAddArchive';
import { getErrorMessage } from '../../services/errorMessages';
import { InsufficientSpaceError } from '../../services/import/importLimits';
import { setImportFailure, type ImportFailure } from '../../stores/importFailureStore';
import { formatBytes } from '../../utils/format';

export function ImportFailureSheet({ error, fileName }: ImportFailure): ReactElement {
  const { addPickedArchive } = useAddArchive();
  const { title, advice } = getErrorMessage(error);
  const closeSheet = (): void => setImportFailure(null);
  return (
    <Sheet
      isVisible
      title={title}
      isTitleHidden
      onClose={closeSheet}
      footer={
        <>
          <Button label="Choose a file" onPress={addPickedArchive} />
          <Button variant="text" label="Close" onPress={closeSheet} />
        </>
      }
    >
      <View role="alert" style={styles.message}>
        <IconTile icon="alert-circle" tone="red" size={56} />
        <AppText role="heading" variant="figure" align="center">
          {title}
        </AppText>
        <AppText color="secondary" align="center">
          {advice}
        </AppText>
      </View>
      {fileName !== null && (
        <Card>
          <Row
            icon="document-outline"
            tone="neutral"
            title={fileName}
            titleLineCount={2}
            caption={
              error instanceof InsufficientSpaceError
                ? `Needs ${formatBytes(error.requiredBytes)}, and ${formatBytes(error.availableBytes)} is free`
                : 'Not added'
            }
          />
        </Card>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
});
