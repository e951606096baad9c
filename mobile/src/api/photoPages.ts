import type { Page, Photo } from '@sidelight/contracts';

/** Replaces the photo, or inserts it by `createdAt`. A photo that belongs to a page not yet loaded is left out. */
export function upsertPhotoInPages(pages: Page<Photo>[], photo: Photo): Page<Photo>[] {
  if (pages.some(({ items }) => items.some(({ id }) => id === photo.id))) {
    return pages.map((page) => ({ ...page, items: page.items.map((item) => (item.id === photo.id ? photo : item)) }));
  }

  const isOlder = (item: Photo): boolean => item.createdAt < photo.createdAt;
  const targetPage = pages.find(({ items, nextCursor }) => nextCursor === null || items.some(isOlder));
  return pages.map((page) => {
    if (page !== targetPage) return page;
    const newerPhotos = page.items.filter((item) => !isOlder(item));
    return { ...page, items: [...newerPhotos, photo, ...page.items.filter(isOlder)] };
  });
}

export function removePhotoFromPages(pages: Page<Photo>[], photoId: string): Page<Photo>[] {
  return pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => id !== photoId) }));
}
