import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Section } from '../../components/Section';
import { bindOption, type ChoicesProps } from './convertChoices';

export function CalendarOptions(choicesProps: ChoicesProps): ReactElement {
  return (
    <Section
      title="Calendar options"
      footnote={
        choicesProps.choices.keepsInvitees
          ? 'Importing the calendar may send every attendee a new invitation.'
          : 'Attendees are listed in each event’s notes, so nobody is invited again.'
      }
    >
      <Card>
        <ChoiceRow
          title="Keep attendees as invitees"
          icon="people-outline"
          {...bindOption(choicesProps, 'keepsInvitees')}
        />
      </Card>
    </Section>
  );
}
