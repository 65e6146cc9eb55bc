import { useEffect, useState } from 'react';
import { buildQueryTokens } from '../../../../domain/marketplace/searchTokens';
import type { PartCategory } from '../../../../domain/stock/part';

/** Each search is a billed query on a metered connection, so typing must pause first. */
const DEBOUNCE_DELAY_MS = 350;

export function useListingFilter(initialText = '') {
  const [text, setText] = useState(initialText);
  const [debouncedText, setDebouncedText] = useState(initialText);
  const [category, setCategory] = useState<PartCategory | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return {
    text,
    setText,
    category,
    setCategory,
    tokens: buildQueryTokens(debouncedText, category),
  };
}

export type ListingFilter = ReturnType<typeof useListingFilter>;
