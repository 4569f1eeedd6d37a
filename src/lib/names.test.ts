import { sanitizeName } from './names';

describe('sanitizeName', () => {
  it.each([
    ['collapses whitespace', '  Amara \n Obi ', 'Amara Obi'],
    ['replaces control characters', 'Amara\0Obi', 'Amara Obi'],
    ['keeps an emoji', '🔧 Mike', '🔧 Mike'],
    ['truncates to 60 code units', 'a'.repeat(61), 'a'.repeat(60)],
    ['drops an emoji that truncation would split', `${'a'.repeat(59)}🔧`, 'a'.repeat(59)],
  ])('%s', (_description, name, expectedName) => {
    expect(sanitizeName(name)).toBe(expectedName);
  });
});
