import type { Page } from '@playwright/test';
import type { ContactDescription, GroupDescription } from '../fixtures/descriptions';
import { convertLocalTime } from '../fixtures/timeZoneXml';
import { drawPortrait } from './drawings/scenes';
import { HOME_ZONE, PEOPLE, type Person, type PersonKey, STUDIO } from './people';
import { renderImage } from './renderer';

const STUDIO_ADDRESS = {
  street: 'Pier 9, Suite 210',
  city: 'Portland',
  state: 'OR',
  zip: '97209',
  country: 'United States',
};

const LONG_HAIR_PORTRAITS: PersonKey[] = [
  'nora',
  'maya',
  'priya',
  'lena',
  'ines',
  'grace',
  'marta',
  'karin',
  'amelie',
];
const SHORT_HAIR_PORTRAITS: PersonKey[] = ['bo', 'theo', 'taro', 'rafael', 'erik', 'jonas'];

const DETAILS: Partial<Record<PersonKey, ContactDescription>> = {
  bo: { notes: 'Speaks Japanese and Mandarin. Runs the Kyoto studio from January.' },
  maya: { birthday: convertLocalTime('1982-07-09', HOME_ZONE), notes: 'Co-founder.' },
  taro: {
    lastName: '山田',
    firstName: '太郎',
    workAddress: { street: '左京区川端町1-2-3', city: '京都市', state: '京都府', country: '日本' },
  },
  hanako: { lastName: '佐藤', firstName: '花子' },
  wei: {
    lastName: '王',
    firstName: '伟',
    workAddress: { city: '景德镇', state: '江西省', country: '中国' },
  },
  meiling: { lastName: '林', firstName: '美玲' },
  lena: {
    webPage: 'https://fischer-foto.example',
    notes: 'Book six weeks ahead. Prefers mornings.',
  },
  rafael: { workAddress: { street: 'Rua das Oficinas 18', city: 'Lisboa', country: 'Portugal' } },
  marta: { notes: 'Closed on Mondays. Ask for the window table.' },
  karin: {
    birthday: convertLocalTime('1952-03-14', HOME_ZONE),
    homeAddress: { street: 'Sjövägen 4', city: 'Mora', country: 'Sverige' },
    categories: ['Family'],
  },
  erik: { birthday: convertLocalTime('1985-11-02', HOME_ZONE), categories: ['Family'] },
};

export const GROUPS: GroupDescription[] = [
  {
    name: 'Studio team',
    members: Object.values(PEOPLE).filter(({ company }) => company === STUDIO),
  },
  { name: 'Book club', members: [PEOPLE.julia, PEOPLE.marcus] },
];

function describeContact(
  { name, address, company, jobTitle }: Person,
  index: number,
): ContactDescription {
  const [firstName, lastName] = name.split(' ');
  // 555-0100 to 555-0199 are reserved for fiction.
  return {
    displayName: name,
    firstName,
    lastName,
    company,
    jobTitle,
    emails: [{ address, type: company ? 0 : 1 }],
    mobilePhone: `+1 503 555 0${110 + index * 3}`,
    ...(company === STUDIO && { workPhone: '+1 503 555 0100', workAddress: STUDIO_ADDRESS }),
  };
}

export async function buildContacts(page: Page): Promise<ContactDescription[]> {
  const contacts: ContactDescription[] = [];
  for (const [index, key] of (Object.keys(PEOPLE) as PersonKey[]).entries()) {
    const hasLongHair = LONG_HAIR_PORTRAITS.includes(key);
    const photo =
      hasLongHair || SHORT_HAIR_PORTRAITS.includes(key)
        ? await renderImage(page, drawPortrait(index, hasLongHair), 'jpeg')
        : undefined;
    contacts.push({ ...describeContact(PEOPLE[key], index), ...DETAILS[key], photo });
  }
  return contacts;
}
