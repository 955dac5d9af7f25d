// Outlook often stores a generic MIME type, so the file extension counts too. A small inline image
// is a logo or signature; a large one is a photo that was pasted into the mail.
export const CREATE_ATTACHMENT_GALLERY = `
  ALTER TABLE attachments ADD COLUMN category GENERATED ALWAYS AS (CASE
    WHEN mime_type LIKE 'image/%' OR lower(substr(file_name, -4)) IN ('.jpg', 'jpeg', '.png', '.gif', 'heic')
      THEN iif(is_inline AND size < 50000, 'inlineImage', 'photo')
    WHEN mime_type LIKE 'application/pdf' OR file_name LIKE '%.pdf' THEN 'pdf'
    WHEN lower(substr(file_name, -4)) IN
      ('.doc', 'docx', '.xls', 'xlsx', '.ppt', 'pptx', '.txt', '.rtf', '.csv', '.odt', '.ods', '.odp', '.key')
      OR file_name LIKE '%.pages' OR file_name LIKE '%.numbers' THEN 'document'
    ELSE 'other'
  END) VIRTUAL;
  CREATE INDEX attachments_by_date ON attachments (archive_id, coalesce(item_date_utc, 0), id, category)
    WHERE state != 'missing';
  CREATE INDEX attachments_by_size ON attachments (archive_id, size, id, category)
    WHERE state != 'missing';
`;
