import type { Person } from '@/lib/person';

export function TaxIdCard(props: { person: Person }) {
  return null;
}
