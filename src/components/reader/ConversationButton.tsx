import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { countConversationMails } from '../../services/browse/conversation';
import { formatCount } from '../../utils/format';
import { useViewerActions } from './viewerActions';

/** Appears once the search index knows of another email in the thread. */
export function ConversationButton({ itemId }: { itemId: number }): ReactElement | null {
  const { showConversation } = useViewerActions();
  const { fill, text } = useTheme().tones.blue;
  const mailCount = useServiceQuery(countConversationMails, [itemId], ['index']);
  if (mailCount < 2 || !showConversation) {
    return null;
  }
  const countText = formatCount(mailCount, 'email');
  return (
    <Touchable
      aria-label={`Conversation, ${countText}`}
      onPress={showConversation}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: fill }]}>
        <Icon name="chatbubbles" color={text} size={14} />
        <AppText variant="label" color="blue" maxFontSizeMultiplier={1.4}>
          {countText}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
