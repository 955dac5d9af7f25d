import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useUnlockGate } from '../../hooks/useUnlockGate';
import { useAppNavigation } from '../../navigation/routes';
import { useIsUnlocked } from '../../stores/serviceStore';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ProBadge } from '../ProBadge';
import { Touchable } from '../Touchable';

/** Looks like a search field and opens Search. Without `archiveId` it searches every archive. */
export function SearchButton({ archiveId }: { archiveId?: number }): ReactElement {
  const theme = useTheme();
  const navigation = useAppNavigation();
  const runUnlocked = useUnlockGate();
  const isUnlocked = useIsUnlocked();
  const label = archiveId === undefined ? 'Search all archives' : 'Search this archive';
  return (
    <Touchable
      aria-label={isUnlocked ? label : `${label}, needs Mailtrunk Pro`}
      onPress={() => runUnlocked(() => navigation.navigate('Search', { archiveId }))}
      style={[styles.field, { backgroundColor: theme.card, borderColor: theme.border }]}
    >
      <Icon name="search" size={18} />
      <AppText color="secondary" style={styles.label}>
        {label}
      </AppText>
      {!isUnlocked && <ProBadge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: MIN_TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  label: { flex: 1, fontSize: 16 },
});
