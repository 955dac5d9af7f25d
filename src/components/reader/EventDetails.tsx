import type { ReactElement } from 'react';
import { describeRecurrence } from '../../calendar/describeRecurrence';
import { parseLocalDate } from '../../calendar/localDays';
import { listOccurrences } from '../../calendar/occurrences';
import {
  AVAILABILITY_LABELS,
  describeExceptions,
  describeOriginalZone,
  describeReminder,
  ROLE_LABELS,
} from '../../formats/description/eventText';
import { getItemTitle } from '../../formats/description/itemTitle';
import {
  convertDayToDate,
  DEVICE_TIME_ZONE,
  formatEventTimes,
} from '../../formats/description/timeText';
import type { OpenedItem } from '../../services/reader/openItem';
import type { EventRecord, OccurrenceTimes } from '../../types/eventRecords';
import type { Timestamp } from '../../types/time';
import { formatNumber } from '../../utils/format';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Section } from '../Section';
import { AttachmentStrip } from './AttachmentStrip';
import { DateTile } from './DateTile';
import { ItemTitle } from './ItemTitle';
import { NotesSection } from './NotesSection';
import { PeopleCard, type PersonEntry } from './PeopleCard';
import { copyText } from './viewerActions';

const MAX_EXCEPTION_DATE_COUNT = 4;

interface EventDetailsProps extends OpenedItem<EventRecord> {
  occurrenceStart: Timestamp | undefined;
}

function findShownTimes(
  event: EventRecord,
  occurrenceStart: Timestamp | undefined,
): OccurrenceTimes {
  if (occurrenceStart === undefined) {
    return event;
  }
  const occurrences = [
    ...listOccurrences(event, { start: occurrenceStart, end: occurrenceStart + 1 }),
  ];
  return occurrences.find(({ start }) => start === occurrenceStart) ?? event;
}

function listPeople({ organizer, attendees }: EventRecord): PersonEntry[] {
  const organizerAddress = organizer?.address.toLowerCase() || null;
  // Outlook often lists the organizer again as an attendee, and only there with a name.
  const attendingOrganizer = attendees.find(
    ({ address }) => address.toLowerCase() === organizerAddress,
  );
  const organizerEntries = organizer
    ? [
        {
          person: { ...organizer, name: organizer.name || (attendingOrganizer?.name ?? '') },
          roleLabel: 'Organizer',
        },
      ]
    : [];
  const attendeeEntries = attendees
    .filter((attendee) => attendee !== attendingOrganizer)
    .map(({ role, ...person }) => ({
      person,
      roleLabel: role === 'required' ? undefined : ROLE_LABELS[role],
    }));
  return [...organizerEntries, ...attendeeEntries];
}

function EventSummary({
  event,
  times,
}: {
  event: EventRecord;
  times: OccurrenceTimes;
}): ReactElement {
  const { location, reminderSeconds, availability, categories } = event;
  const recurrenceText = describeRecurrence(event.series.master ?? event);
  return (
    <Card>
      <Row
        icon="time-outline"
        tone="amber"
        title={formatEventTimes(times, DEVICE_TIME_ZONE)}
        caption={times.allDayDates ? 'All day' : describeOriginalZone(times, event.timeZone)}
      />
      {recurrenceText && (
        <Row
          icon="repeat"
          tone="amber"
          title={recurrenceText}
          caption={describeExceptions(event, MAX_EXCEPTION_DATE_COUNT).join('\n')}
        />
      )}
      {location !== '' && (
        <Row
          icon="location-outline"
          tone="amber"
          title={location}
          trailing={<Icon name="copy-outline" size={18} />}
          accessibilityHint="Copies the location"
          onPress={() => copyText(location)}
        />
      )}
      {reminderSeconds !== null && (
        <Row icon="notifications-outline" tone="amber" title={describeReminder(reminderSeconds)} />
      )}
      {availability !== 'busy' && (
        <Row icon="eye-outline" tone="amber" title={AVAILABILITY_LABELS[availability]} />
      )}
      {categories.length > 0 && (
        <Row icon="pricetag-outline" tone="amber" title={categories.join(', ')} />
      )}
    </Card>
  );
}

export function EventDetails({
  item,
  record: event,
  folderName,
  body,
  occurrenceStart,
}: EventDetailsProps): ReactElement {
  const times = findShownTimes(event, occurrenceStart);
  const date = times.allDayDates
    ? convertDayToDate(parseLocalDate(times.allDayDates.start))
    : new Date(times.start);
  const people = listPeople(event);
  return (
    <>
      <ItemTitle
        leading={<DateTile date={date} />}
        title={getItemTitle('event', event.summary)}
        caption={event.isPrivate ? `${folderName} · Private` : folderName}
      />
      <EventSummary event={event} times={times} />
      <AttachmentStrip itemId={item.id} attachments={event.attachments} />
      {people.length > 0 && (
        <Section title="People" detail={formatNumber(people.length)}>
          <PeopleCard entries={people} />
        </Section>
      )}
      {body ? <Section title="Notes" /> : <NotesSection text={event.descriptionText} />}
    </>
  );
}
