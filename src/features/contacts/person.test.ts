import { diffPeople, sanitizePersonName } from './person';

describe('sanitizePersonName', () => {
  it.each([
    ['collapses whitespace', '  Amara \n Obi ', 'Amara Obi'],
    ['replaces control characters', 'Amara\0Obi', 'Amara Obi'],
    ['keeps an emoji', '🔧 Mike', '🔧 Mike'],
    ['truncates to 60 code units', 'a'.repeat(61), 'a'.repeat(60)],
    ['drops an emoji that truncation would split', `${'a'.repeat(59)}🔧`, 'a'.repeat(59)],
  ])('%s', (_, name, expectedName) => {
    expect(sanitizePersonName(name)).toBe(expectedName);
  });
});

describe('diffPeople', () => {
  const amara = { name: 'Amara', phoneE164: '+14155550164' };
  const daniel = { name: 'Daniel', phoneE164: '+15105550148' };
  const lena = { name: 'Lena', phoneE164: '+14155550171' };

  it('lists the added and the removed people', () => {
    expect(diffPeople([amara, daniel], [lena, amara])).toEqual({
      added: [lena],
      removed: [daniel],
    });
  });

  it('ignores a changed name', () => {
    expect(diffPeople([amara], [{ ...amara, name: 'Amara Obi' }])).toEqual({
      added: [],
      removed: [],
    });
  });
});
