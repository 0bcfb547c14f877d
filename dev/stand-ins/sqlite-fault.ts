export const SQLITE_FAULT_KEY = 'showtally-sqlite-fault';

export type SqliteFault = 'error' | 'hang';

/** Rejects or never resolves while `localStorage` holds a `SqliteFault`, to display failure and loading states. */
export async function simulateFault() {
  const fault = localStorage.getItem(SQLITE_FAULT_KEY);
  if (fault === 'error') throw new Error('Simulated disk I/O error.');
  if (fault === 'hang') await new Promise(() => undefined);
}
