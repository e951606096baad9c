import { normalizeSearchText } from '@sidelight/contracts';
import { abbreviateWords } from '../search/abbreviations.ts';
import { removeLeadingArticle } from '../search/queryText.ts';

/** The normalized name, followed by the other ways in which people type it. May contain duplicates. */
export function getNameSpellings(name: string): string[] {
  const searchName = normalizeSearchText(name);
  // "Hofbräuhaus" is also typed "Hofbraeuhaus", and "l'Àngel" without its article.
  const respelledName = name.replace(/[äöü]/gi, '$&e').replace(/['’](?=\p{L}{3})/gu, ' ');
  return [
    searchName,
    abbreviateWords(searchName),
    removeLeadingArticle(searchName),
    searchName.replace(/\Bstrasse\b/, ' strasse'),
    respelledName === name ? searchName : normalizeSearchText(respelledName),
  ];
}
