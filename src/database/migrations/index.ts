import { CREATE_ARCHIVES } from './001-archives';
import { CREATE_JOBS } from './002-jobs';
import { CREATE_SEARCH } from './003-search';
import { CREATE_ADDRESS_COUNTS } from './004-address-counts';
import { CREATE_SYSTEM_SEARCH } from './005-system-search';
import { CREATE_ATTACHMENT_GALLERY } from './006-attachment-gallery';

/** `PRAGMA user_version` counts the entries applied. Append only: a released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  CREATE_ARCHIVES,
  CREATE_JOBS,
  CREATE_SEARCH,
  CREATE_ADDRESS_COUNTS,
  CREATE_SYSTEM_SEARCH,
  CREATE_ATTACHMENT_GALLERY,
];
