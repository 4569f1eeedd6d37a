import type { DeviceContact } from '@/lib/contacts-service';

type SampleContact = [name: string, numbersByLabel: Record<string, string>];

/** Every complete number is in a range that its country reserves for fiction. */
const SAMPLES: SampleContact[] = [
  // Members of the demo account's groups.
  ['Aiden Brooks', { mobile: '(415) 555-0117' }],
  ['Amara Obi', { mobile: '+1 415 555 0164', work: '628-555-0109' }],
  ['Daniel Kim', { mobile: '510.555.0148' }],
  ['Elena Costa', { iPhone: '(415) 555-0156' }],
  ['Jonas Meyer', { mobile: '1-650-555-0143' }],
  ['Lena Vogel', { mobile: '4155550171' }],
  ['Noor Haddad', { mobile: '(415) 555-0183' }],
  ['Priya Shah', { mobile: '(415) 555-0145' }],
  ['Rosa Ortega', { mobile: '(510) 555-0193', home: '(510) 555-0102' }],
  ['Tomás Rivera', { mobile: '(415) 555-0122' }],
  ['Victor Hale', { mobile: '(415) 555-0199' }],
  ['Wei Zhang', { workMobile: '(628) 555-0161' }],

  // Other countries, alphabets and unusual names.
  ['Maeve O’Connor', { mobile: '(650) 555-0112' }],
  ['Oliver Hughes', { work: '+44 20 7946 0123' }],
  ['Zoë Lefèvre', { mobile: '+33 1 99 00 12 34' }],
  ['Łukasz Wiśniewski', { mobile: '(312) 555-0158' }],
  ['Søren Møller', { mobile: '(206) 555-0144' }],
  ['Ирина Соколова', { mobile: '(917) 555-0121' }],
  ['ليلى منصور', { mobile: '(313) 555-0167' }],
  ['王芳', { mobile: '(628) 555-0188' }],
  ['🔧 Mike (van repairs)', { Garage: '(707) 555-0139' }],
  [
    'Northern California Commercial Refrigeration and Ventilation Services',
    { main: '(916) 555-0150' },
  ],

  // Duplicates: a second account's copy, one number in two formats, and a shared home line.
  ['Daniel Kim', { other: '+15105550148' }],
  ['Hannah Levi', { mobile: '\u202D(415)\u00A0555\u20110106\u202C', main: '+14155550106' }],
  ['Xavier Ortega', { home: '510 555 0102' }],

  // Numbers that cannot receive a text.
  ['Deli on 5th', { work: '555-0190' }],
  ['Payroll office', { work: '415 555 0160 x12' }],
  ['Voicemail', { other: '*86' }],

  // No number, and no name.
  ['Ben Carter', {}],
  ['', { mobile: '(925) 555-0114' }],
];

export const SAMPLE_CONTACTS = SAMPLES.map(([name, numbersByLabel], index): DeviceContact => ({
  id: `sample-${index}`,
  name,
  phones: Object.entries(numbersByLabel).map(([label, number]) => ({ label, number })),
}));
