import { captureStates } from './capture';
import { typeText } from '../browser/preview';

captureStates([
  { name: 'venues', path: '/venues' },
  { name: 'venues-empty', path: '/venues', dataSetName: 'fresh' },
  { name: 'venues-no-results', path: '/venues', prepare: (page) => typeText(page, 'Find a venue', 'zzz') },
  { name: 'venues-extreme', path: '/venues', dataSetName: 'extreme' },
  { name: 'venue', path: '/venues/venue-1' },
  { name: 'venue-new', path: '/venues/venue-7' },
  { name: 'venue-extreme', path: '/venues/venue-1', dataSetName: 'extreme', extraHeight: 900 },
  { name: 'venue-delete', path: '/venues/venue-1', taps: [/^More$/, 'Delete'] },
  { name: 'venue-form', path: '/venues/form' },
  { name: 'venue-picker', path: '/venues/picker' },
  { name: 'venue-contact-form', path: '/venues/contact-form?id=contact-1' },
  { name: 'venue-outreach-form', path: '/venues/outreach-form?venueId=venue-1', taps: ['1 week'] },
  { name: 'people', path: '/people' },
  { name: 'people-empty', path: '/people', dataSetName: 'fresh' },
  { name: 'person', path: '/people/person-0' },
  { name: 'person-extreme', path: '/people/person-0', dataSetName: 'extreme' },
  { name: 'person-form', path: '/people/form' },
  { name: 'person-picker', path: '/people/picker', dataSetName: 'fresh' },
  { name: 'band-form', path: '/bands/form?id=band-0' },
]);
