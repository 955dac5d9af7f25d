import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** Receives whether the card is being swiped, during which a press must be ignored. */
  children: (isSwiped: boolean) => ReactNode;
}

/** A card that reveals Delete when swiped left. Its content must offer that to screen readers. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const theme = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function renderDeleteButton(): ReactElement {
    return (
      <Touchable
        aria-label="Delete"
        aria-hidden={!isSwiped}
        tabIndex={isSwiped ? 0 : -1}
        onPress={() => {
          swipeable.current?.close();
          onDelete();
        }}
        style={[styles.deleteButton, { backgroundColor: theme.destructive }]}
      >
        <Icon name="trash" color={theme.onPrimary} />
        <AppText variant="label" color="onPrimary">
          Delete
        </AppText>
      </Touchable>
    );
  }

  return (
    <Card>
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={renderDeleteButton}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <View style={{ backgroundColor: theme.card }}>{children(isSwiped)}</View>
      </Swipeable>
    </Card>
  );
}

const styles = StyleSheet.create({
  deleteButton: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
});
