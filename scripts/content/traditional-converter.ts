import { Converter, CustomConverter } from 'opencc-js/cn2t';

import type { Corrections } from './content-schemas';

/** The same scripture in both scripts, aligned by character index. */
export interface AlignedText {
  simplified: string;
  traditional: string;
}

export type TraditionalConverter = (text: string, quotedScripture?: AlignedText) => string;

// The capture group makes String.split return the quotations at the odd indexes.
const quotationPattern = /(?<=「)([^」]+)(?=」)/;

function findTraditionalQuotation(quotation: string, scripture: AlignedText): string | null {
  const startIndex = scripture.simplified.indexOf(quotation);
  if (startIndex === -1) return null;
  return scripture.traditional.slice(startIndex, startIndex + quotation.length);
}

/**
 * Converts to Taiwan standard characters. A quotation in 「」 that occurs in `quotedScripture` takes
 * that edition's characters instead, so that it matches the passage displayed beside it.
 */
export function createTraditionalConverter(corrections: Corrections): TraditionalConverter {
  const convertCharacters = Converter({ from: 'cn', to: 'tw' });
  const applyCorrections = CustomConverter(Object.entries(corrections));

  return (text, quotedScripture) =>
    text
      .split(quotationPattern)
      .map((segment, index) => {
        const isQuotation = index % 2 === 1;
        const quotation =
          isQuotation && quotedScripture
            ? findTraditionalQuotation(segment, quotedScripture)
            : null;
        return quotation ?? applyCorrections(convertCharacters(segment));
      })
      .join('');
}
