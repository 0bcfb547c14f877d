import { captureStates } from './capture';
import { tapControls, typeText } from '../browser/preview';
import { answerTravelRequests } from '../browser/travel-stand-ins';

captureStates([
  { name: 'home', path: '/', beforeOpen: answerTravelRequests },
  { name: 'home-first-run', path: '/', dataSetName: 'fresh' },
  { name: 'home-private', path: '/', taps: ['Hide amounts'], extraHeight: 500 },
  { name: 'home-extreme', path: '/', dataSetName: 'extreme', extraHeight: 900 },
  { name: 'home-attention', path: '/attention' },
  { name: 'calendar', path: '/calendar' },
  { name: 'calendar-empty', path: '/calendar', dataSetName: 'fresh' },
  { name: 'calendar-extreme', path: '/calendar', dataSetName: 'extreme' },
  { name: 'gig', path: '/bookings/booking-tonight', beforeOpen: answerTravelRequests },
  { name: 'gig-whole', path: '/bookings/booking-wedding', extraHeight: 900 },
  { name: 'gig-extreme', path: '/bookings/booking-tonight', dataSetName: 'extreme', extraHeight: 900 },
  { name: 'gig-menu', path: '/bookings/booking-tonight', taps: [/^More$/] },
  { name: 'gig-delete', path: '/bookings/booking-tonight', taps: [/^More$/, 'Delete'] },
  { name: 'gig-quick-actions', path: '/bookings/booking-tonight', taps: ['Quick actions'] },
  { name: 'gig-missing', path: '/bookings/deleted' },
  { name: 'gig-form', path: '/bookings/new' },
  { name: 'gig-form-date', path: '/bookings/new', taps: ['The Lantern Room'] },
  { name: 'gig-form-overlap', path: '/bookings/new?venueId=venue-0&date=2027-06-11' },
  {
    name: 'gig-form-cuts',
    path: '/bookings/edit?id=booking-tonight',
    taps: ['Marcus'],
    prepare: (page) => typeText(page, 'Fixed amount', '150'),
    extraHeight: 900,
  },
  {
    name: 'gig-form-invalid',
    path: '/bookings/new',
    async prepare(page) {
      await typeText(page, 'Pay', 'lots');
      await tapControls(page, 'Book gig');
    },
  },
  { name: 'gig-picker', path: '/bookings/picker' },
  { name: 'page-missing', path: '/nowhere' },
]);
