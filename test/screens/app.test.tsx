import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '@/components/startup/ErrorBoundary';
import { addVenue } from '@test/factories';
import { createFakePorts } from '@test/fakes';
import { createTestContext } from '@test/test-context';

import { expectText, renderApp, tapControl } from './render-app';

afterEach(() => jest.restoreAllMocks());

describe('startup', () => {
  test('a database that fails to migrate is reported, and can be tried again', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const ports = await createFakePorts();
    ports.sqlite.failingPattern = /^CREATE INDEX/;
    await renderApp({ ports });
    await expectText('Your data couldn’t be opened');
    ports.sqlite.failingPattern = null;

    await tapControl('Try again');

    await expectText('Book your first gig');
  });

  test('Restart mounts the app again after a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.useFakeTimers();
    const renderContent = jest.fn((): React.ReactNode => {
      throw new Error('Render failed.');
    });
    const Content = renderContent;
    render(
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>,
    );
    renderContent.mockReturnValue(<Text>Running</Text>);

    await tapControl('Restart');

    await expectText('Running');
  });
});

describe('settings', () => {
  test('an included quick action appears on Home', async () => {
    const context = await createTestContext();
    await addVenue(context);
    await renderApp(context, '/settings/quick-actions');

    await tapControl('Include Add expense');
    await tapControl('Back');
    await tapControl('Add expense');

    expect(screen).toHavePathnameWithParams('/money/entry-form?kind=expense');
  });

  test('a quick action can move up', async () => {
    const context = await createTestContext();
    await renderApp(context, '/settings/quick-actions');

    await tapControl('Move Add tips up');

    expect(context.settingsStore.getState().quickActionIds).toEqual([
      'bookGig',
      'addTips',
      'scanReceipt',
      'logMiles',
    ]);
  });

  test('a new currency changes the symbol and converts nothing', async () => {
    const context = await createTestContext();
    await addVenue(context, { typicalPayCents: 40_000 });
    await renderApp(context, '/settings');

    await tapControl('Currency');
    await tapControl('Euro (EUR)');
    await tapControl('Back');
    await tapControl('Venues');

    await expectText('usually €400');
  });
});
