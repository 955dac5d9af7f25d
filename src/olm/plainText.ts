import { convertHtmlToText } from '../utils/htmlToText';
import type { XmlElement } from './xml/xmlElement';

/** Reads a field that Outlook stores as HTML in `htmlName` and as text in `${htmlName}Plain`. */
export function readPlainText(record: XmlElement, htmlName: string): string {
  return (
    record.getChildText(`${htmlName}Plain`).trim() ||
    convertHtmlToText(record.getChildText(htmlName))
  );
}
