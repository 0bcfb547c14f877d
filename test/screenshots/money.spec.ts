import { captureStates } from './capture';
import { typeText } from '../browser/preview';

captureStates([
  { name: 'money', path: '/money' },
  { name: 'money-filtered', path: '/money', taps: [/^May:/, 'Expenses'] },
  { name: 'money-empty', path: '/money', dataSetName: 'fresh' },
  { name: 'money-extreme', path: '/money', dataSetName: 'extreme', extraHeight: 500 },
  { name: 'money-add-menu', path: '/money', taps: ['Add money entry'] },
  { name: 'money-hub', path: '/taxes', dataSetName: 'fresh' },
  { name: 'money-owed-to-you', path: '/money/owed-to-you' },
  { name: 'money-you-owe', path: '/money/you-owe' },
  { name: 'money-you-owe-locked', path: '/money/you-owe', dataSetName: 'fresh' },
  { name: 'money-bandmates', path: '/money/bandmates' },
  { name: 'money-venue-ranking', path: '/money/venue-ranking' },
  { name: 'audit', path: '/money/audit', extraHeight: 500 },
  { name: 'audit-empty', path: '/money/audit', dataSetName: 'fresh' },
  { name: 'audit-extreme', path: '/money/audit?month=2027-05', dataSetName: 'extreme', extraHeight: 500 },
  { name: 'audit-lines', path: '/money/audit-lines?month=2027-05&group=expense' },
  { name: 'audit-checks', path: '/money/audit-checks?month=2027-05' },
  { name: 'entry-expense', path: '/money/entry-form?kind=expense' },
  {
    name: 'entry-income',
    path: '/money/entry-form?kind=income&bookingId=booking-tonight',
    taps: ['Gig pay'],
  },
  { name: 'entry-mileage', path: '/money/entry-form?kind=mileage&bookingId=booking-tonight' },
  { name: 'payment-form', path: '/money/payment-form?bookingId=booking-tonight' },
  { name: 'payment-mark-paid', path: '/bookings/booking-overdue', taps: ['Mark paid: Dana'] },
  {
    name: 'payment-cut-form',
    path: '/bookings/booking-overdue',
    taps: ['Mark paid: Dana', 'A different amount'],
  },
  {
    name: 'wrap-up',
    path: '/bookings/wrap-up?id=booking-tonight',
    taps: ['Dana Reyes'],
    prepare: (page) => typeText(page, 'Tips', '50'),
    extraHeight: 140,
  },
]);
