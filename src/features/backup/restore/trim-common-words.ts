const MAX_UNTRIMMED_LENGTH = 80;
const CONTEXT_WORD_COUNT = 3;

type TextPair = { oldText: string; newText: string };

/** Cuts two long texts down to the words that differ and a few around them. */
export function trimCommonWords({ oldText, newText }: TextPair): TextPair {
  if (Math.max(oldText.length, newText.length) <= MAX_UNTRIMMED_LENGTH) {
    return { oldText, newText };
  }
  const oldWords = oldText.split(' ');
  const newWords = newText.split(' ');
  const prefixLength = countCommonPrefix(oldWords, newWords);
  const suffixLength = countCommonPrefix(
    oldWords.slice(prefixLength).reverse(),
    newWords.slice(prefixLength).reverse(),
  );
  const leadingCount = Math.max(prefixLength - CONTEXT_WORD_COUNT, 0);
  const trailingCount = Math.max(suffixLength - CONTEXT_WORD_COUNT, 0);

  function formatExcerpt(words: string[]): string {
    const excerpt = words.slice(leadingCount, words.length - trailingCount).join(' ');
    return `${leadingCount > 0 ? '…' : ''}${excerpt}${trailingCount > 0 ? '…' : ''}`;
  }

  return { oldText: formatExcerpt(oldWords), newText: formatExcerpt(newWords) };
}

function countCommonPrefix(firstWords: string[], secondWords: string[]): number {
  const index = firstWords.findIndex((word, wordIndex) => word !== secondWords[wordIndex]);
  return index === -1 ? firstWords.length : index;
}
