/** The top-level directories of a job's output. */
export const OUTPUT_DIRECTORIES = {
  mbox: 'Mail (MBOX)',
  eml: 'Mail (EML)',
  ics: 'Calendars',
  vcf: 'Contacts',
  notesHtml: 'Notes',
  html: 'Web pages',
  pdf: 'PDF',
  attachments: 'Attachments',
} as const;
