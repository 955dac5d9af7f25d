import { recoverLocalDate, recoverLocalDay } from '../calendar/wallTime';
import type { Recurrence, TaskRecord } from '../types/eventRecords';
import type { ItemWarning } from '../types/recordParts';
import type { Timestamp } from '../types/time';
import { inferTimeZone } from './eventSchedule';
import { readPlainText } from './plainText';
import { parseRecurrence, readRecurrenceStart } from './recurrenceParser';
import { parsePriority, parseTimestamp, readCategories } from './values';
import type { XmlElement } from './xml/xmlElement';

/** A task has no zone, but its dates are local midnights, which give the offset. */
function readTaskRecurrence(
  element: XmlElement,
  midnight: Timestamp,
  warnings: ItemWarning[],
): Recurrence | null {
  const start = { firstDay: recoverLocalDay(midnight, null), timeZone: inferTimeZone(midnight) };
  return parseRecurrence(element, start, warnings);
}

export function parseTask(task: XmlElement): TaskRecord {
  const readTime = (name: string): Timestamp | null => parseTimestamp(task.getChildText(name));
  const warnings: ItemWarning[] = [];
  const recurrenceElement = task.findChild('OPFTaskCopyRecurrence');
  const due = readTime('OPFTaskCopyDueDateTime');
  const start =
    readTime('OPFTaskCopyStartDateTime') ??
    (due === null && recurrenceElement ? readRecurrenceStart(recurrenceElement) : null);
  const anchor = start ?? due;
  return {
    kind: 'task',
    title: task.getChildText('OPFTaskCopyName').trim(),
    noteText: readPlainText(task, 'OPFTaskCopyNote'),
    startDate: start === null ? null : recoverLocalDate(start, null),
    dueDate: due === null ? null : recoverLocalDate(due, null),
    completedAt: readTime('OPFTaskCopyCompletedDateTime'),
    reminderAt: readTime('OPFTaskCopyReminderTime'),
    modifiedAt: readTime('OPFTaskCopyModDate'),
    priority: parsePriority(task.getChildText('OPFTaskGetPriority')),
    recurrence:
      recurrenceElement && anchor !== null
        ? readTaskRecurrence(recurrenceElement, anchor, warnings)
        : null,
    categories: readCategories(task, 'OPFTask'),
    warnings,
  };
}
