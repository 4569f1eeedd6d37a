import { randomUUID } from 'node:crypto';

/** Every number is in the range 555-0100 to 555-0199, which is reserved for fiction. */
export const PEOPLE = {
  sam: { name: 'Sam', phoneE164: '+14155550132' },
  aiden: { name: 'Aiden Brooks', phoneE164: '+14155550117' },
  amara: { name: 'Amara Obi', phoneE164: '+14155550164' },
  ben: { name: 'Ben Novak', phoneE164: '+15105550121' },
  chloe: { name: 'Chloé Martin', phoneE164: '+14155550139' },
  daniel: { name: 'Daniel Kim', phoneE164: '+15105550148' },
  elena: { name: 'Elena Costa', phoneE164: '+14155550156' },
  farah: { name: 'Farah Aziz', phoneE164: '+16285550114' },
  grace: { name: 'Grace Liu', phoneE164: '+14155550126' },
  hugo: { name: 'Hugo Lindqvist', phoneE164: '+15105550135' },
  imani: { name: 'Imani Carter', phoneE164: '+14155550187' },
  jonas: { name: 'Jonas Meyer', phoneE164: '+16505550143' },
  kofi: { name: 'Kofi Mensah', phoneE164: '+15105550168' },
  lena: { name: 'Lena Vogel', phoneE164: '+14155550171' },
  marco: { name: 'Marco Bellini', phoneE164: '+16505550152' },
  noor: { name: 'Noor Haddad', phoneE164: '+14155550183' },
  olivia: { name: 'Olivia Tran', phoneE164: '+16285550177' },
  priya: { name: 'Priya Shah', phoneE164: '+14155550145' },
  rosa: { name: 'Rosa Ortega', phoneE164: '+15105550193' },
  simon: { name: 'Simon Park', phoneE164: '+14155550108' },
  tomas: { name: 'Tomás Rivera', phoneE164: '+14155550122' },
  /** The dev sender fails every SMS to this number. */
  victor: { name: 'Victor Hale', phoneE164: '+14155550199' },
  wei: { name: 'Wei Zhang', phoneE164: '+16285550161' },
};

const { aiden, amara, ben, chloe, daniel, elena, farah, grace, hugo, imani, jonas } = PEOPLE;
const { kofi, lena, marco, noor, olivia, priya, rosa, simon, tomas, wei } = PEOPLE;

export const GROUPS = {
  drivers: { id: randomUUID(), name: 'Drivers', members: [aiden, wei, jonas] },
  frontDesk: {
    id: randomUUID(),
    name: 'Front desk',
    members: [lena, tomas, noor, elena, grace, simon],
  },
  warehouse: {
    id: randomUUID(),
    name: 'Warehouse',
    members: [amara, daniel, priya, rosa, ben, chloe, farah, hugo, imani, kofi, marco, olivia],
  },
};
