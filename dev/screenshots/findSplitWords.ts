/** Returns the words and amounts that are wider than their box, and so wrap mid-word. Runs in the page. */
export function findSplitWords(): string[] {
  const wordOrAmountPattern = /(?<!\S)(\p{L}+|\d{1,3}([,\u202F]\d{3})+)(?=[.,:]?(\s|$))/gu;
  const splitWords = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();

  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    if (textNode.parentElement?.closest('[aria-hidden="true"], svg')) {
      continue;
    }
    for (const match of (textNode.textContent ?? '').matchAll(wordOrAmountPattern)) {
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      if (new Set([...range.getClientRects()].map(rect => rect.top)).size > 1) {
        splitWords.add(match[0]);
      }
    }
  }
  return [...splitWords];
}
