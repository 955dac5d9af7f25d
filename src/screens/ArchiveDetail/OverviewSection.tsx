import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SizeChart, type SizeSegment } from '../../components/archives/SizeChart';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { KIND_STYLES } from '../../constants/itemKinds';
import { SPACING } from '../../constants/layout';
import { useIsLargeWindow } from '../../hooks/useIsLargeWindow';
import type { ArchiveDetails } from '../../services/archives/archiveQueries';
import { ITEM_KINDS, type Archive, type ArchiveOverview } from '../../types/model';
import { formatDate } from '../../utils/format';
import { MailPerYearChart } from './MailPerYearChart';
import { listYearBars } from './yearBars';

const VERSION_TEXTS: Record<Archive['outlookVersion'], string> = {
  '2011': 'Looks like an export from Outlook for Mac 2011. ',
  '2016plus': 'Looks like an export from Outlook for Mac 2016 or later. ',
  unknown: '',
};

/** The types are named as in Convert, because their sizes include tasks and groups. */
function listSizeSegments({ recordBytes, attachmentBytes }: ArchiveOverview): SizeSegment[] {
  return [
    ...ITEM_KINDS.map((kind) => ({
      label: KIND_STYLES[kind].typeLabel,
      tone: KIND_STYLES[kind].tone,
      byteCount: recordBytes[kind],
    })),
    { label: 'Attachments', tone: 'neutral' as const, byteCount: attachmentBytes },
  ].filter(({ byteCount }) => byteCount > 0);
}

export function OverviewSection({ archive, overview }: ArchiveDetails): ReactElement {
  const bars = listYearBars(overview.mailPerYear);
  const isLargeWindow = useIsLargeWindow();
  const cardStyle = isLargeWindow && styles.column;
  return (
    <Section
      title="Overview"
      footnote={`${VERSION_TEXTS[archive.outlookVersion]}Added ${formatDate(archive.importedAt)}.`}
    >
      <View style={[styles.cards, isLargeWindow && styles.sideBySide]}>
        {bars.length > 1 && (
          <Card isPadded style={cardStyle}>
            <MailPerYearChart bars={bars} />
          </Card>
        )}
        <Card isPadded style={cardStyle}>
          <AppText variant="strong">Size by type</AppText>
          <SizeChart segments={listSizeSegments(overview)} />
        </Card>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1 },
});
