const ABBREVIATIONS = new Map([
  ['avenida', 'av'],
  ['avenue', 'ave'],
  ['avinguda', 'av'],
  ['boulevard', 'blvd'],
  ['court', 'ct'],
  ['drive', 'dr'],
  ['fort', 'ft'],
  ['highway', 'hwy'],
  ['lane', 'ln'],
  ['mount', 'mt'],
  ['northeast', 'ne'],
  ['northwest', 'nw'],
  ['parkway', 'pkwy'],
  ['road', 'rd'],
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['sankt', 'st'],
  ['southeast', 'se'],
  ['southwest', 'sw'],
  ['square', 'sq'],
  ['street', 'st'],
]);

/** Converts the normalized text "14th street northwest" to "14th st nw". */
export function abbreviateWords(searchText: string): string {
  return searchText.replace(/\S+/g, (word) => ABBREVIATIONS.get(word) ?? word);
}
