import { getLanguagePair, type LanguagePair } from '../domain/language';
import { useSetting } from './useSetting';

export function useLanguages(): LanguagePair {
  return getLanguagePair(useSetting('direction'));
}
