import { containsSearchWords, ellipsizeText, normalizeSearchText } from './text';

describe('containsSearchWords', () => {
  it.each([
    ['Café rota', 'ROTA cafe', true],
    ['Łukasz’s van', "lukasz's", true],
    ['Café rota', '', true],
    ['Café rota', 'cafe van', false],
  ])('searches "%s" for "%s" with the result %s', (text, search, expected) => {
    expect(containsSearchWords(normalizeSearchText(text), search)).toBe(expected);
  });
});

describe('ellipsizeText', () => {
  it.each([
    ['Stock', 'Stock'],
    ['Van keys', 'Van…'],
    ['😀😀😀😀😀😀', '😀😀😀😀…'],
  ])('limits "%s" to 5 code points as "%s"', (text, expected) => {
    expect(ellipsizeText(text, 5)).toBe(expected);
  });
});
