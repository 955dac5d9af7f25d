import { escapeText } from '../contentLines';

/** How a label is written: as TYPE values, as an `X-ABLabel`, or both. */
interface LabelSyntax {
  types?: string;
  /** Contacts translates a label of the form `_$!<Name>!$_` into the user's language. */
  appleName?: string;
}

const COMMON_LABELS: Record<string, LabelSyntax> = {
  Work: { types: 'WORK' },
  Home: { types: 'HOME' },
  Other: { appleName: 'Other' },
  Anniversary: { appleName: 'Anniversary' },
  Spouse: { appleName: 'Spouse' },
  Child: { appleName: 'Child' },
};

const PHONE_LABELS: Record<string, LabelSyntax> = {
  Mobile: { types: 'CELL,VOICE' },
  Work: { types: 'WORK,VOICE' },
  Home: { types: 'HOME,VOICE' },
  Main: { appleName: 'Main' },
  Assistant: { appleName: 'Assistant' },
  'Work fax': { types: 'WORK,FAX' },
  'Home fax': { types: 'HOME,FAX' },
  'Other fax': { types: 'FAX', appleName: 'OtherFAX' },
  Pager: { types: 'PAGER' },
};

export interface LabelledProperty {
  name: string;
  /** TYPE values besides those of the label. */
  types?: string[];
  /** Each starts with a semicolon. */
  parameters?: string;
  label: string;
  /** Already escaped. */
  value: string;
}

/** A label that TYPE cannot express is written in a numbered property group, as in Apple's cards. */
export function buildLabelledProperties(properties: LabelledProperty[]): string[] {
  let groupCount = 0;
  return properties.flatMap(({ name, types: ownTypes = [], parameters = '', label, value }) => {
    const { types, appleName } =
      (name === 'TEL' && PHONE_LABELS[label]) || COMMON_LABELS[label] || {};
    const typeList = ownTypes.concat(types ?? []).join(',');
    const line = `${name}${typeList && `;TYPE=${typeList}`}${parameters}:${value}`;
    if (types && !appleName) {
      return [line];
    }
    groupCount += 1;
    const labelText = appleName ? `_$!<${appleName}>!$_` : escapeText(label);
    return [`item${groupCount}.${line}`, `item${groupCount}.X-ABLabel:${labelText}`];
  });
}
