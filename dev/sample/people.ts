// Every person, company, address and number in the sample is invented.

export interface Person {
  name: string;
  address: string;
  company?: string;
  jobTitle?: string;
}

export const HOME_ZONE = 'America/Los_Angeles';
export const STUDIO = 'Harbor & Pine';

function createPerson(name: string, address: string, company?: string, jobTitle?: string): Person {
  return { name, address: `${address}.example`, company, jobTitle };
}

export const PEOPLE = {
  nora: createPerson('Nora Lindqvist', 'nora@harborpine', STUDIO, 'Principal'),
  bo: createPerson('Bo Chen', 'bo@harborpine', STUDIO, 'Project Architect'),
  maya: createPerson('Maya Okafor', 'maya@harborpine', STUDIO, 'Studio Director'),
  theo: createPerson('Theo Marsh', 'theo@harborpine', STUDIO, 'Designer'),
  priya: createPerson('Priya Raman', 'priya@harborpine', STUDIO, 'Interior Designer'),
  sam: createPerson('Sam Whitlock', 'sam@harborpine', STUDIO, 'Office Manager'),
  taro: createPerson('山田 太郎', 'yamada@kamo-koumuten', '鴨川工務店', '現場監督'),
  hanako: createPerson('佐藤 花子', 'sato@machiya-estate', '町家不動産', '営業部長'),
  wei: createPerson('王伟', 'wang.wei@qinghe-ceramics', '青禾陶瓷', '销售经理'),
  meiling: createPerson('林美玲', 'meiling@lin-textiles', '林氏織品', '設計總監'),
  lena: createPerson('Lena Fischer', 'lena@fischer-foto', 'Fischer Foto', 'Photographer'),
  rafael: createPerson('Rafael Souza', 'rafael@casaverde', 'Casa Verde Hotels', 'Founder'),
  ines: createPerson('Inês Carvalho', 'ines@casaverde', 'Casa Verde Hotels', 'General Manager'),
  grace: createPerson('Grace Adeyemi', 'grace@alderlibrary', 'Alder Street Library', 'Director'),
  owen: createPerson('Owen Pritchard', 'owen@pritchardbuild', 'Pritchard Builders', 'Site Manager'),
  marta: createPerson('Marta Kowalska', 'marta@fernbakery', 'Fern Bakery', 'Owner'),
  daniel: createPerson('Daniel Reyes', 'daniel@reyescpa', 'Reyes & Co.', 'Accountant'),
  amelie: createPerson('Amélie Laurent', 'amelie@atelierlumen', 'Atelier Lumen', 'Lighting Lead'),
  jonas: createPerson('Jonas Berg', 'jonas@bergjoinery', 'Berg Joinery', 'Cabinetmaker'),
  hannah: createPerson('Hannah Cole', 'hannah@roomreview', 'Room Review', 'Editor'),
  farid: createPerson('Farid Haddad', 'farid@haddadeng', 'Haddad Engineering', 'Engineer'),
  zoe: createPerson('Zoe Tennant', 'zoe@southerndesign', 'Southern Design Week', 'Curator'),
  karin: createPerson('Karin Lindqvist', 'karin@postbox'),
  erik: createPerson('Erik Lindqvist', 'erik@postbox'),
  julia: createPerson('Julia Novak', 'julia.novak@postbox'),
  marcus: createPerson('Marcus Bell', 'marcus.bell@postbox'),
};

export type PersonKey = keyof typeof PEOPLE;
