import { screen, userEvent } from '@testing-library/react-native';

import { FakeServer } from '../../test/fakeServer';
import { buildPlan } from '../../test/planBuilders';
import { advanceTime, renderApp } from '../../test/render';
import { TAB_PRELOAD_INTERVAL_MS } from './usePreloadedTabCount';

describe('HomeTabs', () => {
  it('mounts only the first tab at launch', async () => {
    const server = new FakeServer();

    await renderApp({ server });

    expect(server.getRequests('GET /plans')).toHaveLength(0);
  });

  it('preloads one tab in each interval', async () => {
    const server = new FakeServer();
    await renderApp({ server });

    await advanceTime(TAB_PRELOAD_INTERVAL_MS);
    await advanceTime(0);

    expect(server.getRequests('GET /plans')).toHaveLength(1);
    expect(server.getRequests('GET /valuations')).toHaveLength(0);
  });

  it('preloads no tab while another screen covers the tabs', async () => {
    const server = new FakeServer();
    await renderApp({ server, route: { name: 'MyProfile' } });

    await advanceTime(TAB_PRELOAD_INTERVAL_MS);
    await advanceTime(0);

    expect(server.getRequests('GET /plans')).toHaveLength(0);
  });

  it('shows the records of a preloaded tab that is first opened offline', async () => {
    const server = new FakeServer();
    server.on('GET /plans', () => ({ items: [buildPlan({ title: 'Retire at 60' })] }));
    await renderApp({ server });
    await advanceTime(TAB_PRELOAD_INTERVAL_MS);
    await advanceTime(0);
    server.isReachable = false;

    await userEvent.press(screen.getByRole('tab', { name: 'Plans' }));

    expect(screen.getByRole('button', { name: /Retire at 60/ })).toBeOnTheScreen();
  });
});
