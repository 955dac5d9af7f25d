import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Row, type RowProps } from '../../components/Row';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useUnlockGate } from '../../hooks/useUnlockGate';
import { useIsUnlocked } from '../../stores/serviceStore';
import type { OutputFormat } from '../../types/job';
import { bindOption, bindOutput, type ChoicesProps } from './convertChoices';

interface OutputChoice extends Pick<RowProps, 'title' | 'caption' | 'icon'> {
  output: OutputFormat;
}

const SPREADSHEET_CHOICES: OutputChoice[] = [
  { output: 'csvMail', title: 'Email', caption: 'One row per email', icon: 'mail-outline' },
  {
    output: 'csvEvents',
    title: 'Calendar',
    caption: 'One row per event',
    icon: 'calendar-outline',
  },
  {
    output: 'csvContacts',
    title: 'Contacts',
    caption: 'One row per contact',
    icon: 'person-outline',
  },
];

const DOCUMENT_CHOICES: OutputChoice[] = [
  {
    output: 'pdf',
    title: 'PDF',
    caption: 'One PDF per item, and slower to make',
    icon: 'print-outline',
  },
  {
    output: 'html',
    title: 'Web pages',
    caption: 'One page per item, with an index',
    icon: 'globe-outline',
  },
];

interface FormatGroupProps extends ChoicesProps, Pick<RowProps, 'title' | 'icon'> {
  message: string;
  outputChoices: OutputChoice[];
  children?: ReactNode;
}

/** A row that opens a sheet of related outputs, and names those that are chosen. */
function FormatGroup({
  title,
  icon,
  message,
  outputChoices,
  children,
  ...choicesProps
}: FormatGroupProps): ReactElement {
  const isUnlocked = useIsUnlocked();
  const runUnlocked = useUnlockGate();
  const [isOpen, setIsOpen] = useState(false);
  const chosenTitles = outputChoices
    .filter(({ output }) => choicesProps.choices.outputs.includes(output))
    .map((choice) => choice.title);
  return (
    <>
      <Row
        title={title}
        icon={icon}
        caption={chosenTitles.join(', ')}
        value={isUnlocked ? (chosenTitles.length > 0 ? 'On' : 'Off') : undefined}
        isLocked={!isUnlocked}
        onPress={() => runUnlocked(() => setIsOpen(true))}
      />
      <Sheet
        isVisible={isOpen}
        title={title}
        message={message}
        onClose={() => setIsOpen(false)}
        footer={<Button label="Done" onPress={() => setIsOpen(false)} />}
      >
        <Card>
          {outputChoices.map(({ output, ...label }) => (
            <ChoiceRow key={output} {...label} {...bindOutput(choicesProps, output)} />
          ))}
          {children}
        </Card>
      </Sheet>
    </>
  );
}

function UnlockedOutputRow({
  choicesProps,
  output,
  ...label
}: OutputChoice & { choicesProps: ChoicesProps }): ReactElement {
  const isUnlocked = useIsUnlocked();
  const runUnlocked = useUnlockGate();
  const checkbox = bindOutput(choicesProps, output);
  return isUnlocked ? (
    <ChoiceRow {...label} {...checkbox} />
  ) : (
    <Row {...label} isLocked onPress={() => runUnlocked(() => checkbox.onChange(true))} />
  );
}

/** The unlocked outputs. They stay visible to free users and lead to Upgrade. */
export function MoreFormats(choicesProps: ChoicesProps): ReactElement {
  const { outputs } = choicesProps.choices;
  return (
    <Section title="More formats">
      <Card>
        <FormatGroup
          {...choicesProps}
          title="Spreadsheets (CSV)"
          icon="grid-outline"
          message="One file per type, for Excel or Numbers."
          outputChoices={SPREADSHEET_CHOICES}
        >
          {outputs.includes('csvEvents') && (
            <ChoiceRow
              title="Expand recurring series"
              caption="In Calendar, one row for each date"
              icon="repeat-outline"
              {...bindOption(choicesProps, 'expandRecurrence')}
            />
          )}
        </FormatGroup>
        <FormatGroup
          {...choicesProps}
          title="PDF or web pages"
          icon="print-outline"
          message="These cover items of every type. Use Folders and Dates to narrow them down."
          outputChoices={DOCUMENT_CHOICES}
        />
        <UnlockedOutputRow
          choicesProps={choicesProps}
          output="attachments"
          title="Attachments"
          caption="From emails and events"
          icon="attach-outline"
        />
        {outputs.includes('attachments') && (
          <ChoiceRow
            title="Include inline images"
            caption="Logos and pictures inside the text"
            icon="image-outline"
            {...bindOption(choicesProps, 'includesInlineImages')}
          />
        )}
        <UnlockedOutputRow
          choicesProps={choicesProps}
          output="csvAddresses"
          title="Email addresses"
          caption="From headers and text, as CSV"
          icon="at-outline"
        />
      </Card>
    </Section>
  );
}
