import type { Person } from '../../src/people/people.dto.js';

export const LENA: Person = { name: 'Lena Vogel', phoneE164: '+14155550171' };
export const NOOR: Person = { name: 'Noor Haddad', phoneE164: '+14155550183' };
export const TOMAS: Person = { name: 'Tomás Rivera', phoneE164: '+14155550122' };

/** Returns up to 300 people with distinct fictional numbers. */
export function buildPeople(count: number): Person[] {
  return Array.from({ length: count }, (_, index) => ({
    name: `Person ${index}`,
    phoneE164: `+1${212 + Math.floor(index / 100)}5550${100 + (index % 100)}`,
  }));
}
