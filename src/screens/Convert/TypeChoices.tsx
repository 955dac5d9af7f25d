import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import type { RowProps } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { KIND_STYLES } from '../../constants/itemKinds';
import { SPACING } from '../../constants/layout';
import type { RecordCounts } from '../../types/job';
import type { ItemKind, RecordKind } from '../../types/model';
import { formatCount } from '../../utils/format';
import { joinPhrases } from '../../utils/phrases';
import { bindOutput, replaceOutputs, type ChoicesProps } from './convertChoices';

const MAIL_OUTPUTS = ['mbox', 'eml'] as const;

const MAIL_FORMAT_OPTIONS = [
  { value: 'mbox', label: 'MBOX' },
  { value: 'eml', label: 'EML' },
] as const;

const MAIL_FORMAT_HINTS = {
  mbox: 'One file per folder. Best for Apple Mail on a Mac.',
  eml: 'One file per email. Opens in almost any mail app.',
};

/** The kinds that are written beside those of a type. */
const RELATED_KINDS: Partial<Record<ItemKind, RecordKind>> = { event: 'task', contact: 'group' };

function getTypeRowProps(counts: RecordCounts, kind: ItemKind, formatName?: string): RowProps {
  const { icon, tone, typeLabel, noun } = KIND_STYLES[kind];
  const relatedKind = RELATED_KINDS[kind];
  const amounts = [kind, ...(relatedKind ? [relatedKind] : [])]
    .filter((other) => counts[other] > 0)
    .map((other) => formatCount(counts[other], other === kind ? noun : other));
  const countText = amounts.length > 0 ? joinPhrases(amounts, ', ') : `No ${noun}s`;
  const caption = formatName ? `${countText}\u00a0·\u00a0${formatName}` : countText;
  return { tileIcon: icon, tone, title: typeLabel, caption };
}

/** The four free conversions. */
export function TypeChoices({
  counts,
  ...choicesProps
}: ChoicesProps & { counts: RecordCounts }): ReactElement {
  const { choices, onChange } = choicesProps;
  const mailOutput = MAIL_OUTPUTS.find((output) => choices.outputs.includes(output));
  return (
    <Card>
      <View>
        <ChoiceRow
          {...getTypeRowProps(counts, 'mail')}
          control="checkbox"
          isChecked={mailOutput !== undefined}
          onChange={(isChecked) =>
            onChange(replaceOutputs(MAIL_OUTPUTS, isChecked ? ['mbox'] : []))
          }
        />
        {mailOutput && (
          <View style={styles.mailFormat}>
            <SegmentedControl
              label="Email format"
              options={MAIL_FORMAT_OPTIONS}
              value={mailOutput}
              onChange={(output) => onChange(replaceOutputs(MAIL_OUTPUTS, [output]))}
            />
            <AppText variant="caption" color="secondary">
              {MAIL_FORMAT_HINTS[mailOutput]}
            </AppText>
          </View>
        )}
      </View>
      <ChoiceRow
        {...getTypeRowProps(counts, 'event', 'ICS')}
        {...bindOutput(choicesProps, 'ics')}
      />
      <ChoiceRow
        {...getTypeRowProps(counts, 'contact', 'VCF')}
        {...bindOutput(choicesProps, 'vcf')}
      />
      <ChoiceRow
        {...getTypeRowProps(counts, 'note', 'HTML')}
        {...bindOutput(choicesProps, 'notesHtml')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  mailFormat: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
