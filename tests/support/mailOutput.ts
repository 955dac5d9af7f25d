import { Blob } from 'node:buffer';
import PostalMime from 'postal-mime';
import { exportFixture } from './fixtures';

/** Reads a message with postal-mime, which needs Node's Blob while the code under test has none. */
export async function parseMessage(source) {
  const phoneBlob = globalThis.Blob;
  globalThis.Blob = Blob;
  try {
    return await PostalMime.parse(source, { forceRfc822Attachments: true });
  } finally {
    globalThis.Blob = phoneBlob;
  }
}

export function getHeader(message, name) {
  return message.headers.find((header) => header.key === name)?.value;
}

/** Splits an mboxrd file as a reader does, and removes the quoting. */
export function splitMbox(text) {
  return text
    .split(/(?<=^|\n)From [^\n]*\n/)
    .slice(1)
    .map((message) => message.slice(0, -1).replace(/(?<=^|\n)>(>*From )/g, '$1'));
}

/** Exports one mail as EML and returns its text and its parsed form. */
export async function exportEml(mail) {
  const output = await exportFixture({ mails: [mail] }, ['eml']);
  const path = output.listFiles().find((file) => file.endsWith('.eml'));
  const bytes = output.readBytes(path);
  return { path, bytes, text: output.readText(path), message: await parseMessage(bytes) };
}

/** Exports mails as MBOX and returns the text of the Inbox's file. */
export async function exportMbox(...mails) {
  const output = await exportFixture({ mails }, ['mbox']);
  return output.readText('Mail (MBOX)/Inbox.mbox');
}
