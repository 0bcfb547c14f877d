/** Keeps the dialable part of `phone`: "(503) 555-0142 ext. 2" gives "5035550142". */
function getDialString(phone: string): string {
  const [number = ''] = /\+?\(?\d[\d\s().\-‐-–/]*/.exec(phone) ?? [];
  // In "+44 (0)20…" the zero is dialled only without the country code.
  const withoutTrunkPrefix = number.startsWith('+') ? number.replace('(0)', '') : number;
  return withoutTrunkPrefix.replace(/[^\d+]/g, '');
}

export function buildCallUrl(phone: string): string {
  return `tel:${getDialString(phone)}`;
}

export function buildTextMessageUrl(phone: string): string {
  return `sms:${getDialString(phone)}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** Android's `geo:` scheme opens whichever maps app the user has chosen. */
export function buildDirectionsUrl(destination: string, platform: string): string {
  const query = encodeURIComponent(destination);
  return platform === 'ios' ? `maps://?daddr=${query}` : `geo:0,0?q=${query}`;
}
