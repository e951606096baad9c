import { describe, expect, it } from 'vitest';
import { createTextSchema, formatCount, formatTimeZoneName, normalizeSearchText } from '../src/text.ts';

describe('createTextSchema', () => {
  const titleSchema = createTextSchema({ label: 'Title', minLength: 1, maxLength: 5 });

  it.each([
    ['  a b\u00a0', 'a b'],
    ['a\r\n\tb', 'a b'],
    ['📷📷📷📷📷', '📷📷📷📷📷'],
  ])('parses %j as %j', (text, expectedText) => {
    expect(titleSchema.parse(text)).toBe(expectedText);
  });

  it.each([
    ['   ', 'Title can’t be empty.'],
    ['📷📷📷📷📷📷', 'Title can have at most 5 characters.'],
    ['a\0', 'Title contains a character that can’t be saved.'],
    ['a\ud83d', 'Title contains a character that can’t be saved.'],
    [5, 'Title must be text.'],
  ])('rejects %j', (text, expectedMessage) => {
    expect(titleSchema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
  });

  it('converts Windows line breaks in multiline text', () => {
    const bioSchema = createTextSchema({ label: 'Bio', maxLength: 3, isMultiline: true });

    expect(bioSchema.parse('a\r\nb')).toBe('a\nb');
  });
});

it.each([
  ['Göteborg', 'goteborg'],
  ['Łódź', 'lodz'],
  ['Tromsø', 'tromso'],
  ['Gießen', 'giessen'],
  [' St. John’s ', 'st johns'],
])('normalizeSearchText reduces %s to %s', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

it.each([
  [0, '0 walks'],
  [1, '1 walk'],
  [3000, '3,000 walks'],
])('formatCount writes %i as %s', (count, expectedText) => {
  expect(formatCount(count, 'walk')).toBe(expectedText);
});

it.each([
  ['America/New_York', 'New York time'],
  ['Etc/GMT+3', 'GMT-3'],
  ['UTC', 'UTC'],
])('formatTimeZoneName writes %s as %s', (timeZone, expectedName) => {
  expect(formatTimeZoneName(timeZone)).toBe(expectedName);
});
