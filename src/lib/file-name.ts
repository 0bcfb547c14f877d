const MAX_BASE_NAME_LENGTH = 60;

/** Builds a file name from a user's `title`, keeping only characters that every file system and URI allows. */
export function buildFileName(title: string, extension: 'csv' | 'pdf'): string {
  const words = title.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ').trim();
  return `${Array.from(words).slice(0, MAX_BASE_NAME_LENGTH).join('').trim() || 'Showtally'}.${extension}`;
}

export function getPhotoFileName(receiptPhotoId: string): string {
  return `${receiptPhotoId}.jpg`;
}
