import { z } from 'zod';

interface TextRules {
  /** The field's name as users read it, such as "Title". */
  label: string;
  minLength?: number;
  maxLength: number;
  isMultiline?: boolean;
}

const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

/** Letters that Unicode decomposition does not reduce to ASCII. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  þ: 'th',
};

/** Counts Unicode code points after trimming, as every text limit does. */
export function getTextLength(text: string): number {
  return Array.from(text.trim()).length;
}

/** PostgreSQL stores neither NUL nor unpaired surrogates. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text);
}

export function createTextSchema({ label, minLength = 0, maxLength, isMultiline = false }: TextRules): z.ZodString {
  const tooShortMessage =
    minLength > 1 ? `${label} needs at least ${minLength} characters.` : `${label} can’t be empty.`;
  return z
    .string(`${label} must be text.`)
    .overwrite((text) => (isMultiline ? text.replace(/\r\n?/g, '\n') : text.replace(/\s+/g, ' ')).trim())
    .refine(isStorableText, `${label} contains a character that can’t be saved.`)
    .refine((text) => getTextLength(text) >= minLength, tooShortMessage)
    .refine((text) => getTextLength(text) <= maxLength, `${label} can have at most ${maxLength} characters.`);
}

/** Reduces text to lower-case words without accents or punctuation. Apply it to both sides of a search. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['‘’ʻʼ`]/g, '')
    .replace(/[ßæðđħıłøœþ]/g, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0];
}

/** "New York time" for `America/New_York`. The `Etc/GMT` zones, used at sea, carry an inverted sign in their names. */
export function formatTimeZoneName(timeZone: string): string {
  const name = timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  if (!/^(GMT|UTC)/.test(name)) return `${name} time`;
  return name.replace(/[+-]/, (sign) => (sign === '+' ? '-' : '+'));
}
