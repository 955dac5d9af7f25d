import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { countConversationMails } from '../../services/browse/conversation';
import { formatCount, formatNumber } from '../../utils/format';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { useViewerActions } from './viewerActions';

/** Appears once the search index contains another email in the thread. */
export function ConversationButton({ itemId }: { itemId: number }): ReactElement | null {
  const { showConversation } = useViewerActions();
  const { fill } = useTheme().tones.blue;
  const mailCount = useServiceQuery(countConversationMails, [itemId], ['index']);
  if (mailCount < 2 || !showConversation) {
    return null;
  }
  return (
    <Touchable
      aria-label={`Conversation, ${formatCount(mailCount, 'email')}`}
      onPress={showConversation}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: fill }]}>
        <AppText variant="label" color="blue" maxFontSizeMultiplier={1.4}>
          Conversation · {formatNumber(mailCount)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
