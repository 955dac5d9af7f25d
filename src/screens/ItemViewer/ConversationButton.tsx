import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation } from '../../navigation/routes';
import { countConversationMails } from '../../services/browse/conversation';
import { formatCount } from '../../utils/format';

/** Appears once the search index knows of another email in the thread. */
export function ConversationButton({ itemId }: { itemId: number }): ReactElement | null {
  const navigation = useAppNavigation();
  const { fill, text } = useTheme().tones.blue;
  const mailCount = useServiceQuery(countConversationMails, [itemId], ['index']);
  if (mailCount < 2) {
    return null;
  }
  const countText = formatCount(mailCount, 'email');
  return (
    <Touchable
      aria-label={`Conversation, ${countText}`}
      onPress={() => navigation.navigate('Conversation', { itemId })}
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
