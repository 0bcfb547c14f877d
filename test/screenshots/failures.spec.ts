import type { Page } from '@playwright/test';

import { SQLITE_FAULT_KEY, type SqliteFault } from '@dev/stand-ins/sqlite-fault';

import { captureStates } from './capture';
import { tapControls } from '../browser/preview';

function injectFault(page: Page, fault: SqliteFault) {
  return page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    SQLITE_FAULT_KEY,
    fault,
  ] as const);
}

function tapAfterFault(fault: SqliteFault, controlName: string | RegExp) {
  return async (page: Page) => {
    await injectFault(page, fault);
    await tapControls(page, controlName);
  };
}

captureStates([
  { name: 'state-loading', path: '/calendar', prepare: tapAfterFault('hang', /^Venues$/) },
  { name: 'state-load-failure', path: '/calendar', prepare: tapAfterFault('error', /^Venues$/) },
  {
    name: 'state-save-failure',
    path: '/venues/form?name=Copper Kettle',
    prepare: tapAfterFault('error', 'Save venue'),
  },
  {
    name: 'state-startup-failure',
    path: '/',
    async prepare(page) {
      await injectFault(page, 'error');
      await page.reload();
      await page.getByText('Try again', { exact: true }).waitFor();
    },
    dataSetName: 'fresh',
  },
]);
