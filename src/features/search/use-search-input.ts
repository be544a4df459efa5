import { useState } from 'react';

import { isOnlyComposition, maxQueryLength } from '@/data/search/parse-search-query';
import { parseReference } from '@/lib/scripture/parse-reference';
import type { ParsedReference } from '@/lib/scripture/parse-reference';

interface SearchInput {
  /** The content of the field. */
  text: string;
  /** The text to search for. It keeps its value while the field holds only unfinished pinyin. */
  query: string;
  reference: ParsedReference;
  /** Changes when `replaceText` requires the uncontrolled field to remount. */
  fieldKey: number;
  changeText: (text: string) => void;
  replaceText: (text: string) => void;
}

/** A lone abbreviation (来) or a pinyin syllable (dan, song) is more likely a word than a book. */
function parseIntendedReference(text: string): ParsedReference {
  const isAmbiguous = /^(.|dan|gen|son|song)$/i.test(text.trim());
  return isAmbiguous ? { kind: 'unrecognized' } : parseReference(text);
}

export function useSearchInput(initialText: string): SearchInput {
  const [text, setText] = useState(initialText);
  const [query, setQuery] = useState(initialText);
  const [fieldKey, setFieldKey] = useState(0);

  const changeText = (newText: string): void => {
    setText(newText);
    if (!isOnlyComposition(newText)) setQuery(newText);
  };

  return {
    text,
    query: query.length > maxQueryLength ? '' : query,
    reference: parseIntendedReference(text),
    fieldKey,
    changeText,
    replaceText(newText) {
      changeText(newText);
      setFieldKey(fieldKey + 1);
    },
  };
}
