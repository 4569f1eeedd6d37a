import type { DeviceContact, DevicePhone } from '@/lib/contacts-service';

const GIVEN_NAMES = `Aaliyah Adam Aisha Álvaro Anna Bao Beatriz Caleb Carmen Chloé Darius Deepa
  Eduardo Émile Fatima Felix Gabriel Gita Hana Hugo Imani Isaac Jin José Julia Kai Keisha Leila Liam
  Malik Maria Mei Nadia Noah Olga Omar Paolo Quinn Rafael Ruth Samir Sofía Tariq Uma Vera Will Ximena
  Yusuf Zara Дмитрий`.split(/\s+/);
const FAMILY_NAMES = `Abbott Adeyemi Ahmed Allen Andersen Baker Banerjee Becker Bianchi Brown
  Campbell Castillo Chen Clark Cohen Cruz Das Davis Díaz Dubois Edwards Eriksson Evans Farouk
  Fernández Fischer Flores García Gill Gómez Green Gupta Hall Hansen Hassan Hill Huang Ibrahim Ito
  Ivanov Jackson Jensen Johnson Jones Kaplan Kaur Khan King Kowalski Kumar Larsen Lee Lewis Li López
  Martin Mendoza Miller Moore Müller Murphy Nakamura Nelson Nguyễn Novak O’Brien Okafor Olsen Özdemir
  Park Patel Pérez Petrov Qureshi Ramos Reyes Roberts Rossi Santos Sato Schmidt Silva Singh Smith
  Tanaka Taylor Thomas Torres Tran Usman Vargas Walker Wang White Williams Xu Yamamoto Young Zhou
  Zimmerman`.split(/\s+/);
const AREA_CODES = `201 202 203 205 206 207 208 209 210 212 213 214 215 216 217 301 302 303 304 305
  307 308 309 310 312 313 314 315 316 317 401 402 404 405 406 407 408 409 410 412 501 502 503 504 505
  507 508 509 510 512 601 602 603 605 606 607 608 609 610 612`.split(/\s+/);

/** 555-0100 to 555-0199 are reserved for fiction in every area code. */
const NUMBERS = AREA_CODES.flatMap((areaCode) =>
  Array.from({ length: 100 }, (_, index) =>
    index % 2 === 0 ? `(${areaCode}) 555-0${100 + index}` : `+1${areaCode}5550${100 + index}`,
  ),
);

/** Returns 5,000 contacts. Every 5th has a second number, and every 50th an invalid one too. */
export function generateContacts(): DeviceContact[] {
  const unusedNumbers = [...NUMBERS];
  const takePhone = (label: string): DevicePhone => ({ label, number: unusedNumbers.pop() ?? '' });

  return GIVEN_NAMES.flatMap((givenName) =>
    FAMILY_NAMES.map((familyName) => `${givenName} ${familyName}`),
  ).map((name, index) => {
    const phones = [takePhone('mobile')];
    if (index % 5 === 4) {
      phones.push(takePhone('work'));
    }
    if (index % 50 === 49) {
      phones.push({ label: 'home', number: '555-0190' });
    }
    return { id: `generated-${index}`, name, phones };
  });
}
