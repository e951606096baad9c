import { removePhotoFromPages, upsertPhotoInPages } from '../../src/api/photoPages.ts';

const createPhoto = (day: number) => ({ id: String(day), createdAt: `2027-01-0${day}T12:00:00.000Z`, commentCount: 0 });
const createPage = (days: number[], nextCursor: string | null = 'cursor') => ({
  items: days.map(createPhoto),
  nextCursor,
});
const listIds = (pages) => pages.map(({ items }) => items.map(({ id }) => id).join(' '));

const PAGES = [createPage([8, 6]), createPage([4, 2])];

it.each([
  [9, ['9 8 6', '4 2']],
  [7, ['8 7 6', '4 2']],
  [5, ['8 6', '5 4 2']],
])('inserts the photo of day %i in order', (day, expectedIds) => {
  expect(listIds(upsertPhotoInPages(PAGES, createPhoto(day)))).toEqual(expectedIds);
});

it('leaves out a photo that belongs to a page not yet loaded', () => {
  expect(listIds(upsertPhotoInPages(PAGES, createPhoto(1)))).toEqual(['8 6', '4 2']);
});

it('inserts the first photo of an empty album', () => {
  expect(listIds(upsertPhotoInPages([createPage([], null)], createPhoto(1)))).toEqual(['1']);
});

it('replaces a listed photo', () => {
  const pages = upsertPhotoInPages(PAGES, { ...createPhoto(4), commentCount: 3 });

  expect(pages[1].items.map(({ commentCount }) => commentCount)).toEqual([3, 0]);
});

it('removes a photo', () => {
  expect(listIds(removePhotoFromPages(PAGES, '4'))).toEqual(['8 6', '2']);
});
