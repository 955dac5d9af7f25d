import type { MailRecord } from '../../types/mailRecords';
import { isInternetAddress } from '../../utils/mailbox';
import type { LineFormat } from '../mime/writeMessage';

/** Adds one `>` to each line that a reader could take for a separator, quoted or not. */
function quoteFromLines(text: string): string {
  // The `m` flag is not used, because it would also start a line after U+2028.
  return text.includes('From ') ? `\n${text}`.replace(/\n(?=>*From )/g, '\n>').slice(1) : text;
}

/** RFC 4155 requires LF. */
export const MBOX_LINES: LineFormat = { lineEnding: '\n', convertText: quoteFromLines };

/** Returns a line such as `From ann@example.com Mon Jan  2 15:04:05 2012`, in UTC. */
export function formatSeparator(record: MailRecord): string {
  const address = record.from[0]?.address ?? '';
  const [weekday, day, month, year, time] = new Date(record.date).toUTCString().split(/,? /);
  const date = `${weekday} ${month} ${day!.replace(/^0/, ' ')} ${time} ${year}`;
  return `From ${isInternetAddress(address) ? address : 'MAILER-DAEMON'} ${date}\n`;
}
