// Search that ignores case, accents and the order of words.
import { fold } from './text';

/** Returns `search(query)`. The items' text is folded once, at the first keystroke. */
export function createSearch(items, textOf) {
  let texts = null;
  return function search(query) {
    const words = fold(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return items;
    texts ??= items.map((item) => fold(textOf(item)));
    return items.filter((_, index) => words.every((word) => texts[index].includes(word)));
  };
}
