import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LIGHT_THEME } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { useViewAdapters } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { buildViewerDocument, type ViewerBody } from '../../formats/html/viewerDocument';
import { useViewerActions } from './viewerActions';

const MAX_FONT_SCALE = 2;

interface BodyViewProps {
  body: ViewerBody;
  label: string;
  height: number;
  onScroll: (offsetY: number) => void;
}

export function BodyView({ body, label, height, onScroll }: BodyViewProps): ReactElement {
  const { HtmlView } = useViewAdapters();
  const { showLink } = useViewerActions();
  const appTheme = useTheme();
  const { fontScale } = useWindowDimensions();
  const theme = body.darkDeclarations === null ? LIGHT_THEME : appTheme;
  const html = useMemo(
    () =>
      buildViewerDocument(label, body, {
        isDark: theme.isDark,
        backgroundColor: theme.card,
        textColor: theme.text,
        linkColor: theme.tones.blue.text,
        fontScale: Math.min(fontScale, MAX_FONT_SCALE),
      }),
    [body, fontScale, label, theme],
  );
  return (
    <View
      style={[styles.frame, { height, backgroundColor: theme.card, borderColor: appTheme.border }]}
    >
      <HtmlView html={html} accessibilityLabel={label} onLinkPress={showLink} onScroll={onScroll} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
