import type { MoneyEntry } from '@/lib/money-entry';

import type { Generation } from './generation';

export async function generateReceiptPhotos(generation: Generation, entries: MoneyEntry[]) {}
