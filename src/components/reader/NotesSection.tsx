import type { ReactElement } from 'react';
import { splitTextAtLinks } from '../../formats/html/links';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Section } from '../Section';
import { useViewerActions } from './viewerActions';

/** Selectable plain text with tappable links; nothing when `text` is blank. */
export function NotesSection({ text }: { text: string }): ReactElement | null {
  const { showLink } = useViewerActions();
  if (text.trim() === '') {
    return null;
  }
  return (
    <Section title="Notes">
      <Card isPadded>
        <AppText selectable>
          {splitTextAtLinks(text.trim()).map(({ text: segmentText, url }, index) =>
            url === null ? (
              segmentText
            ) : (
              <AppText
                key={index}
                role="link"
                color="blue"
                style={{ textDecorationLine: 'underline' }}
                onPress={() => showLink(url)}
              >
                {segmentText}
              </AppText>
            ),
          )}
        </AppText>
      </Card>
    </Section>
  );
}
