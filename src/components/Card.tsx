import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../contexts/ThemeContext';

interface CardProps {
  children: ReactNode;
  /** Pads free-form content. Without it, the children are rows with separators between them. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Separator(): ReactElement {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useTheme().border }} />;
}

function insertSeparators(rows: ReactNode): ReactNode {
  return Children.toArray(rows).map((row, index) => (
    <Fragment key={isValidElement(row) ? row.key : index}>
      {index > 0 && <Separator />}
      {row}
    </Fragment>
  ));
}

export function Card({ children, isPadded = false, style }: CardProps): ReactElement {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: theme.card, borderColor: theme.border },
        isPadded && styles.padded,
        style,
      ]}
    >
      {isPadded ? children : insertSeparators(children)}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: StyleSheet.hairlineWidth, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
});
