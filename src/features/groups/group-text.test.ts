import { formatNameList } from './group-text';

it.each([
  ['A', 'A'],
  ['AB', 'A and B'],
  ['ABC', 'A, B and C'],
  ['ABCDEF', 'A, B, C, D, E and F'],
  ['ABCDEFG', 'A, B, C, D, E and 2 more'],
])('formats the names %s as "%s"', (names, expectedText) => {
  expect(formatNameList(Array.from(names))).toBe(expectedText);
});
