import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from '../AppText';

/** A longer title is set smaller, so that it is shown whole and leaves room for the body. */
const LONG_TITLE_LENGTH = 50;

interface ItemTitleProps {
  title: string;
  caption?: string;
  leading?: ReactNode;
}

export function ItemTitle({ title, caption, leading }: ItemTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText
          role="heading"
          selectable
          variant="title"
          style={title.length > LONG_TITLE_LENGTH ? styles.longTitle : styles.title}
        >
          {title}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  title: { fontSize: 22, lineHeight: 28 },
  longTitle: { fontSize: 18, lineHeight: 24 },
});
