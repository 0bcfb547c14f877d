import type { ServiceContext } from './context';

// Tax IDs are kept in the secure store, never in SQLite.

function getTaxIdKey(personId: string): string {
  return `tax-id.${personId}`;
}

export function readTaxId({ ports }: ServiceContext, personId: string): Promise<string | null> {
  return ports.secrets.getItem(getTaxIdKey(personId));
}

/** A null `taxId` removes the stored one. */
export function writeTaxId({ ports }: ServiceContext, personId: string, taxId: string | null): Promise<void> {
  const key = getTaxIdKey(personId);
  return taxId === null ? ports.secrets.removeItem(key) : ports.secrets.setItem(key, taxId);
}
