import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SizeChart } from '../../components/archives/SizeChart';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { SPACING } from '../../constants/layout';
import { useServiceContext } from '../../contexts/AppContext';
import { showSuccessToast } from '../../hooks/feedback';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { clearAllData } from '../../services/archives/deleteArchive';
import { getStorageUsage } from '../../services/archives/storageUsage';
import { formatBytes } from '../../utils/format';

export function StorageSection(): ReactElement {
  const context = useServiceContext();
  const usage = useServiceQuery(getStorageUsage, [], ['archives', 'jobs', 'index']);
  const [isConfirming, setIsConfirming] = useState(false);

  async function clearData(): Promise<void> {
    await clearAllData(context);
    showSuccessToast('All data cleared');
  }

  return (
    <Section title="Storage">
      <Card>
        <View style={styles.usage}>
          <AppText variant="figure">
            {formatBytes(usage.totalBytes)} <AppText color="secondary">in use</AppText>
          </AppText>
          <SizeChart
            segments={[
              { label: 'Archives', tone: 'blue', byteCount: usage.archiveBytes },
              { label: 'Exports', tone: 'green', byteCount: usage.exportBytes },
              { label: 'Index and app data', tone: 'purple', byteCount: usage.databaseBytes },
            ]}
          />
        </View>
        <Row
          icon="trash-outline"
          title="Clear all data"
          isDestructive
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Clear all data?"
        message="This deletes every archive and export in Mailtrunk. Your purchase, your settings, your original .olm files and anything saved elsewhere are kept."
        confirmLabel="Delete everything"
        onConfirm={clearData}
        onClose={() => setIsConfirming(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  usage: { gap: SPACING.xs, padding: SPACING.lg },
});
