import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useServiceContext } from '../../contexts/AppContext';
import { showSuccessToast } from '../../hooks/feedback';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { clearAllData } from '../../services/archives/deleteArchive';
import { getStorageUsage } from '../../services/archives/storageUsage';
import { StorageChart } from './StorageChart';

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
        <StorageChart usage={usage} />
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
        message="This deletes every archive in Mailtrunk, its search index and the converted files kept in the app. Your purchase, your settings, your original .olm files and anything saved elsewhere stay."
        confirmLabel="Delete everything"
        onConfirm={clearData}
        onClose={() => setIsConfirming(false)}
      />
    </Section>
  );
}
