import type { MailRecord } from '../../types/mailRecords';

/**
 * A Thread-Index starts with 22 bytes that name the conversation, and each reply appends 5
 * ([MS-OXOMSG] 2.2.1.3). This many base64 characters lie wholly within those 22 bytes.
 */
const CONVERSATION_ID_LENGTH = 29;

/** Returns the keys that link `mail` to others. Mails that share a key are in one thread. */
export function listThreadKeys(mail: MailRecord): string[] {
  const { messageId, inReplyTo, references, threadIndex } = mail;
  const conversationId =
    threadIndex.length > CONVERSATION_ID_LENGTH ? threadIndex.slice(0, CONVERSATION_ID_LENGTH) : '';
  return [messageId ?? '', ...inReplyTo, ...references, conversationId].filter(Boolean);
}
