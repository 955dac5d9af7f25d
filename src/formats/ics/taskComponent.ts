import { formatBasicUtcTime } from '../../calendar/basicFormat';
import { parseLocalDate } from '../../calendar/localDays';
import { formatRule } from '../../calendar/recurrenceRule';
import type { TaskRecord } from '../../types/eventRecords';
import type { Timestamp } from '../../types/time';
import { buildCategoriesProperty, buildTextProperty } from '../contentLines';
import {
  buildAlarmComponent,
  buildDateProperty,
  buildIdentityProperties,
} from './commonProperties';

/** Reminders marks any written priority, so a normal task has none. */
const PRIORITY_PROPERTIES: Record<TaskRecord['priority'], string[]> = {
  high: ['PRIORITY:1'],
  normal: [],
  low: ['PRIORITY:9'],
};

function buildScheduleProperties({ startDate, dueDate, recurrence }: TaskRecord): string[] {
  // RRULE requires DTSTART.
  const firstDate = startDate ?? (recurrence && dueDate);
  return [
    ...(firstDate ? [buildDateProperty('DTSTART', firstDate)] : []),
    ...(dueDate ? [buildDateProperty('DUE', dueDate)] : []),
    ...(recurrence && firstDate
      ? [`RRULE:${formatRule(recurrence, parseLocalDate(firstDate), null)}`]
      : []),
  ];
}

export function buildTaskComponent(task: TaskRecord, uid: string, exportedAt: Timestamp): string[] {
  const { completedAt, reminderAt } = task;
  return [
    'BEGIN:VTODO',
    ...buildIdentityProperties(uid, task.modifiedAt, exportedAt),
    ...buildScheduleProperties(task),
    ...buildTextProperty('SUMMARY', task.title),
    ...buildTextProperty('DESCRIPTION', task.noteText),
    ...buildCategoriesProperty(task.categories),
    ...PRIORITY_PROPERTIES[task.priority],
    ...(completedAt === null
      ? ['STATUS:NEEDS-ACTION']
      : ['STATUS:COMPLETED', `COMPLETED:${formatBasicUtcTime(completedAt)}`]),
    ...(reminderAt === null
      ? []
      : buildAlarmComponent(`TRIGGER;VALUE=DATE-TIME:${formatBasicUtcTime(reminderAt)}`)),
    'END:VTODO',
  ];
}
