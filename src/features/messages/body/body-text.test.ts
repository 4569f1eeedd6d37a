import { describeCharacter, insertText, replaceSmartPunctuation } from './body-text';

describe('insertText', () => {
  // "|" marks the cursor.
  it.each([
    ['|', '{task}|'],
    ['Finish|', 'Finish {task}|'],
    ['Finish |', 'Finish {task}|'],
    ['Finish|, please', 'Finish {task}|, please'],
    ['Finish |today', 'Finish {task}| today'],
    ['Finish (|)', 'Finish ({task}|)'],
  ])('turns "%s" into "%s"', (input, expected) => {
    const result = insertText(input.replace('|', ''), input.indexOf('|'), '{task}');

    expect(result).toEqual({ body: expected.replace('|', ''), cursorIndex: expected.indexOf('|') });
  });
});

describe('replaceSmartPunctuation', () => {
  it('replaces quotes, dashes, ellipses and special spaces, and nothing else', () => {
    expect(replaceSmartPunctuation('“It’s\u00A0due” — Tomás…\n😀')).toBe(
      '"It\'s due" - Tomás...\n😀',
    );
  });
});

describe('describeCharacter', () => {
  it.each([
    ['’', 'The curly quote ’'],
    ['á', 'The character á'],
    ['\u00A0', 'A special space'],
    ['\u200B', 'A hidden character'],
  ])('describes %j as "%s"', (character, expected) => {
    expect(describeCharacter(character)).toBe(expected);
  });
});
