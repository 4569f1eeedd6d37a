import { trimCommonWords } from './trim-common-words';

const PADDING = 'word '.repeat(20).trim();

it.each([
  [
    'keeps short texts whole',
    ['a b c d e noon', 'a b c d e five'],
    ['a b c d e noon', 'a b c d e five'],
  ],
  [
    'keeps three words on each side of a replacement',
    [`${PADDING} noon ${PADDING}`, `${PADDING} five ${PADDING}`],
    ['…word word word noon word word word…', '…word word word five word word word…'],
  ],
  [
    'shows a repeated word that was appended',
    [PADDING, `${PADDING} word`],
    ['…word word word', '…word word word word'],
  ],
] as const)('%s', (_description, [oldText, newText], [expectedOldText, expectedNewText]) => {
  expect(trimCommonWords({ oldText, newText })).toEqual({
    oldText: expectedOldText,
    newText: expectedNewText,
  });
});
