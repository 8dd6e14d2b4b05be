import { createContext, useContext } from 'react';

import { getLanguagePair, type LanguagePair } from '../domain/language';

/** A context, so that the many components that read it add no subscriptions to the progress. */
export const LanguagesContext = createContext<LanguagePair>(getLanguagePair('en_to_es'));

export function useLanguages(): LanguagePair {
  return useContext(LanguagesContext);
}
