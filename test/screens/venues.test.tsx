import { screen } from '@testing-library/react-native';

import { saveContact } from '@/services/contacts';
import { getVenue } from '@/services/venues';
import { addBooking, addVenue } from '@test/factories';
import { createTestContext } from '@test/test-context';

import { expectLabel, expectText, renderApp, tapControl, typeText } from './render-app';

describe('venues', () => {
  test('adding a sixth venue on the free tier opens Upgrade', async () => {
    await renderApp(await createTestContext({ tier: 'free' }), '/venues');
    for (const name of ['One', 'Two', 'Three', 'Four', 'Five']) {
      await tapControl('Add venue');
      await typeText('Name', name);
      await tapControl('Save venue');
      await tapControl('Back');
    }

    await tapControl('Add venue');

    expect(screen).toHavePathnameWithParams('/upgrade?feature=venues');
  });

  test('a name with quotes, a percent sign and emoji is displayed as typed', async () => {
    const name = `O'Malley’s "100%" 🎸 酒場`;
    await renderApp(await createTestContext(), '/venues/form');

    await typeText('Name', name);
    await tapControl('Save venue');

    await expectText(name);
  });

  test('a status chip filters the list', async () => {
    const context = await createTestContext();
    await addVenue(context, { name: 'Copper Kettle', status: 'contacted' });
    await addVenue(context, { name: 'Harbor Hall' });
    await renderApp(context, '/venues');

    await tapControl('Contacted 1');

    await expectText('Copper Kettle');
    expect(screen.queryByText('Harbor Hall')).toBeNull();
  });

  test('one tap calls a contact', async () => {
    const context = await createTestContext();
    const venue = await addVenue(context);
    await saveContact(context, {
      venueId: venue.id,
      name: 'Jo',
      role: '',
      phone: '(503) 555-0142',
      email: '',
    });
    await renderApp(context, `/venues/${venue.id}`);

    await tapControl('Call Jo');

    expect(context.ports.externalApps.openedUrls).toEqual(['tel:5035550142']);
  });

  test('logging outreach with a reminder sets the follow-up', async () => {
    const context = await createTestContext();
    await renderApp(context, `/venues/${(await addVenue(context)).id}`);

    await tapControl('Log outreach');
    await tapControl('1 week');
    await tapControl('Save outreach');

    await expectText('Follow up Jun 18');
  });

  test('deleting a venue with gigs offers to archive it', async () => {
    const context = await createTestContext();
    const { venueId } = await addBooking(context);
    await renderApp(context, `/venues/${venueId}`);

    await tapControl('More');
    await tapControl('Delete');
    await tapControl('Archive instead');

    expect(await getVenue(context, venueId)).toMatchObject({ isArchived: true });
  });
});

describe('bands', () => {
  test('the form displays the remainder that the user keeps', async () => {
    await renderApp(await createTestContext(), '/bands/form');

    await tapControl('Add a member');
    await typeText('Find or add a name', 'Dana');
    await tapControl('Add “Dana”');
    await typeText('Percent for Dana', '35');

    await expectLabel('You keep 65%');
  });

  test('a band without members is refused', async () => {
    await renderApp(await createTestContext(), '/bands/form');

    await typeText('Band name', 'The Night Owls');
    await tapControl('Save band');

    await expectText('Add at least one other member.');
  });
});
