import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Tone } from '../constants/colors';
import type { IconName } from '../constants/itemKinds';
import { SPACING } from '../constants/layout';
import type { PressHandler } from '../hooks/useAsyncPress';
import { getErrorMessage } from '../services/errorMessages';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

interface StateViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress: PressHandler };
}

/** A centred empty, locked or error state that fills its parent. */
export function StateView({
  icon,
  tone = 'blue',
  title,
  message,
  action,
}: StateViewProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText role="heading" variant="figure" align="center" style={[styles.text, styles.spaced]}>
        {title}
      </AppText>
      <AppText color="secondary" align="center" style={styles.text}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="secondary"
          label={action.label}
          onPress={action.onPress}
          style={[styles.button, styles.spaced]}
        />
      )}
    </ScrollView>
  );
}

export function ErrorState({
  error,
  action,
}: { error: unknown } & Pick<StateViewProps, 'action'>): ReactElement {
  const { title, advice } = getErrorMessage(error);
  return (
    <StateView icon="alert-circle" tone="red" title={title} message={advice} action={action} />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  text: { maxWidth: 340 },
  spaced: { marginTop: SPACING.sm },
  button: { paddingHorizontal: SPACING.xl },
});
