const INSTALL_NAME_KEY = 'showtally-install';

/**
 * The preview keeps one separate install per value of the URL's `data` parameter, and remembers the
 * last one across reloads.
 */
export function getInstallName(): string {
  const requestedName = new URLSearchParams(location.search).get('data');
  if (requestedName) localStorage.setItem(INSTALL_NAME_KEY, requestedName);
  return localStorage.getItem(INSTALL_NAME_KEY) ?? process.env.EXPO_PUBLIC_DATA_SET ?? 'fresh';
}

/** The `localStorage` key of `name` in the current install. */
export function getStorageKey(name: string): string {
  return `showtally-${getInstallName()}-${name}`;
}
