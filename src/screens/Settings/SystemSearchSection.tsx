import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Section } from '../../components/Section';
import { useServiceContext } from '../../contexts/AppContext';
import { showErrorToast } from '../../hooks/feedback';
import { useUnlockGate } from '../../hooks/useUnlockGate';
import { setSystemSearchEnabled } from '../../services/systemSearch/systemSearchSetting';
import { useIsUnlocked, useSettings } from '../../stores/serviceStore';

export function SystemSearchSection(): ReactElement {
  const context = useServiceContext();
  const runUnlocked = useUnlockGate();
  const isUnlocked = useIsUnlocked();
  const { isSystemSearchEnabled } = useSettings();

  return (
    <Section
      title="Search"
      footnote="Spotlight gets subjects, senders and previews, on this device only. Turning this off removes them."
    >
      <Card>
        <ChoiceRow
          control="switch"
          tileIcon="search"
          tone="amber"
          title="Show in Spotlight"
          isLocked={!isUnlocked}
          isChecked={isUnlocked && isSystemSearchEnabled}
          onChange={(isEnabled) =>
            runUnlocked(() => setSystemSearchEnabled(context, isEnabled).catch(showErrorToast))
          }
        />
      </Card>
    </Section>
  );
}
