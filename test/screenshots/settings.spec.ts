import { captureStates } from './capture';

captureStates([
  { name: 'settings', path: '/settings', extraHeight: 700 },
  { name: 'settings-currency', path: '/settings', taps: ['Currency'] },
  { name: 'settings-commission', path: '/settings/commission-form' },
  { name: 'settings-quick-actions', path: '/settings/quick-actions' },
]);
