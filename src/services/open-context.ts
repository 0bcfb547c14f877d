import { createStore } from 'zustand/vanilla';

import { openDatabase } from '@/db/database';
import type { Ports } from '@/ports';

import type { ServiceContext } from './context';
import { loadSettings } from './settings';

/** Opens and migrates the database, and loads the settings and the tier. A failure changes no record. */
async function openServiceContext(ports: Ports): Promise<ServiceContext> {
  const connection = await ports.sqlite.openAppDatabase();
  try {
    const database = await openDatabase(connection);
    const [settings, tier] = await Promise.all([loadSettings(ports), ports.billing.currentTier()]);
    return {
      ports,
      database,
      settingsStore: createStore(() => settings),
      tierStore: createStore(() => ({ tier })),
    };
  } catch (error) {
    await connection.closeDatabase();
    throw error;
  }
}

const sharedContexts = new WeakMap<Ports, Promise<ServiceContext>>();

/**
 * Returns the one context of `ports`, so that the screens and a background task share a connection
 * and its mutex. A failed open is attempted again on the next call.
 */
export function getSharedContext(ports: Ports): Promise<ServiceContext> {
  const context = sharedContexts.get(ports) ?? openServiceContext(ports);
  sharedContexts.set(ports, context);
  context.catch(() => sharedContexts.delete(ports));
  return context;
}
