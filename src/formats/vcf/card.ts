import type { Timestamp } from '../../types/time';
import { buildCategoriesProperty, escapeText, formatContentLines } from '../contentLines';

export interface Card {
  uid: string;
  displayName: string;
  /** Family name, given name, middle name, honorific and suffix. */
  nameParts: [string, string, string, string, string];
  categories: string[];
  modifiedAt: Timestamp | null;
  properties: string[];
}

export function joinComponents(components: string[]): string {
  return components.map(escapeText).join(';');
}

export function formatCard(card: Card): string {
  const { modifiedAt } = card;
  return formatContentLines([
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${joinComponents(card.nameParts)}`,
    `FN:${escapeText(card.displayName)}`,
    ...card.properties,
    ...buildCategoriesProperty(card.categories),
    `UID:${card.uid}`,
    ...(modifiedAt === null ? [] : [`REV:${new Date(modifiedAt).toISOString().slice(0, 19)}Z`]),
    'END:VCARD',
  ]);
}
