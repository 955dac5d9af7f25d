import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { findHighlights } from '../../services/search/highlights';
import type { SearchTerm } from '../../types/query';

interface HighlightedTextProps {
  text: string;
  terms: SearchTerm[];
}

/** Must be the child of a text element, whose style it takes. */
export function HighlightedText({ text, terms }: HighlightedTextProps): ReactNode {
  const theme = useTheme();
  const ranges = findHighlights(text, terms);
  const parts = ranges.flatMap(({ start, end }, index) => [
    text.slice(ranges[index - 1]?.end ?? 0, start),
    <Text key={start} style={{ backgroundColor: theme.highlight, color: theme.text }}>
      {text.slice(start, end)}
    </Text>,
  ]);
  return [...parts, text.slice(ranges.at(-1)?.end ?? 0)];
}
