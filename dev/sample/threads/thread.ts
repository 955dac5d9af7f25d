import type { AttachmentDescription, MailDescription } from '../../fixtures/descriptions';
import { convertLocalTime } from '../../fixtures/timeZoneXml';
import { escapeText } from '../../fixtures/xmlValues';
import { buildHtmlDocument, buildInlineImage, buildParagraphs } from '../markup';
import { HOME_ZONE, PEOPLE, type Person, type PersonKey } from '../people';

type Message = [author: PersonKey, text: string, ...attachments: AttachmentDescription[]];

export interface Thread {
  subject: string;
  /** The local time of the first message. */
  start: string;
  /** Receives the other people's messages; the owner's go to Sent Items. Defaults to Inbox. */
  folder?: string;
  /** Participants who write nothing. */
  readers?: PersonKey[];
  messages: Message[];
  isDraft?: boolean;
  /** Applies to the last received message. */
  state?: Pick<MailDescription, 'isRead' | 'isFlagged' | 'priority' | 'categories'>;
}

const OWNER = 'nora';
const REPLY_DELAYS_MINUTES = [47, 133, 1_162, 78, 1_395];

function buildSignature({ name, jobTitle, company }: Person): string {
  const role = escapeText(`${jobTitle}, ${company}`);
  return `<p style="color:#6b7280;font-size:13px"><b>${name}</b><br>${role}</p>`;
}

/** Business mail is HTML with a signature, and private mail is plain text. Both quote the parent. */
function buildBody(message: Message, parent?: Message): Pick<MailDescription, 'html' | 'text'> {
  const [author, text, ...attachments] = message;
  const attribution = parent && `${PEOPLE[parent[0]].name} wrote:`;
  if (!PEOPLE[author].company) {
    const quote = parent ? `\n\n${attribution}\n${parent[1].replace(/^/gm, '> ')}` : '';
    return { text: text + quote };
  }
  const images = attachments.filter(({ contentId }) => contentId).map(buildInlineImage);
  const quote = parent
    ? `<blockquote type="cite" style="margin:0;padding-left:12px;border-left:2px solid #cbd5e1;color:#6b7280"><p>${attribution}</p>${buildParagraphs(parent[1])}</blockquote>`
    : '';
  const signature = buildSignature(PEOPLE[author]);
  return { html: buildHtmlDocument(buildParagraphs(text) + images.join('') + signature + quote) };
}

export function listThreadMails(thread: Thread): MailDescription[] {
  const { subject, messages, readers = [] } = thread;
  const authors = messages.map(([author]) => author);
  const participants = [...new Set<PersonKey>([OWNER, ...authors, ...readers])];
  const lastReceivedIndex = authors.findLastIndex((author) => author !== OWNER);
  const ownerFolder = thread.isDraft ? 'Drafts' : 'Sent Items';
  const startTime = convertLocalTime(thread.start, HOME_ZONE);
  const messageIds = authors.map(
    (author, index) => `${startTime.toString(36)}.${index}@${PEOPLE[author].address.split('@')[1]}`,
  );

  return messages.map((message, index) => {
    const [author, , ...attachments] = message;
    const recipients = participants.filter((key) => key !== author).map((key) => PEOPLE[key]);
    const delayMinutes = REPLY_DELAYS_MINUTES.slice(0, index).reduce(
      (sum, delay) => sum + delay,
      0,
    );
    return {
      folder: author === OWNER ? ownerFolder : thread.folder,
      subject: index === 0 ? subject : `Re: ${subject}`,
      from: PEOPLE[author],
      to: recipients.slice(0, 2),
      cc: recipients.slice(2),
      sentTime: startTime + delayMinutes * 60_000,
      messageId: messageIds[index],
      inReplyTo: messageIds[index - 1],
      references: index === 0 ? undefined : messageIds.slice(0, index),
      isOutgoing: author === OWNER,
      attachments,
      ...buildBody(message, messages[index - 1]),
      ...(index === lastReceivedIndex && thread.state),
    };
  });
}
