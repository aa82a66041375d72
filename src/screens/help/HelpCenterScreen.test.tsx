import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { FakeServer } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/render';
import { restartTestApp } from '../../../test/testApp';
import type { HelpArticle } from '../../services/generated/schema';

const DEBOUNCE_DURATION_MS = 1000;
const CACHE_WRITE_DURATION_MS = 5000;

const ARTICLES: HelpArticle[] = [
  {
    id: 'deals',
    title: 'Sharing deals',
    topic: 'community',
    bodyMarkdown: 'Members write them. A **scam** can look real. See [the signs](/help/scams).',
    order: 1,
  },
  {
    id: 'scams',
    title: 'How to spot a scam',
    topic: 'privacy',
    bodyMarkdown: '## Before you pay\n\n1. Ask [your regulator](https://regulator.example/check).',
    order: 2,
  },
];

function createServer() {
  const server = new FakeServer();
  server.on('GET /help/articles', () => ({ items: ARTICLES }));
  server.on('GET /help/legal-links', () => ({
    termsUrl: 'https://club.example/terms',
    privacyPolicyUrl: 'https://club.example/privacy',
  }));
  return server;
}

function renderHelpCenter(server = createServer()) {
  return renderApp({ server, route: { name: 'HelpCenter' } });
}

function renderArticle(articleId: string) {
  const route = { name: 'HelpArticle', params: { articleId } } as const;
  return renderApp({ server: createServer(), route });
}

async function searchHelp(text: string) {
  await userEvent.paste(screen.getByRole('searchbox', { name: 'Search help' }), text);
  await advanceTime(DEBOUNCE_DURATION_MS);
}

describe('search', () => {
  it('finds articles by title and by text', async () => {
    await renderHelpCenter();

    await searchHelp('SCAM');

    expect(screen.getByText('How to spot a scam')).toBeOnTheScreen();
    expect(screen.getByText('A scam can look real.')).toBeOnTheScreen();
  });

  it('does not match the address of a link', async () => {
    await renderHelpCenter();

    await searchHelp('https');

    expect(screen.getByText('No results')).toBeOnTheScreen();
  });

  it('works without the server after a restart', async () => {
    const app = await renderHelpCenter();
    await advanceTime(CACHE_WRITE_DURATION_MS);
    screen.unmount();
    app.server.isReachable = false;
    const { server, adapters } = await restartTestApp(app);
    await renderApp({ server, adapters, user: null, route: { name: 'HelpCenter' } });

    await searchHelp('regulator');

    expect(screen.getByText('How to spot a scam')).toBeOnTheScreen();
  });
});

describe('an article', () => {
  it('renders Markdown headings as headings', async () => {
    await renderArticle('scams');

    expect(screen.getByRole('heading', { name: 'Before you pay' })).toBeOnTheScreen();
  });

  it('opens a linked article in the app', async () => {
    await renderArticle('deals');

    await userEvent.press(screen.getByRole('link', { name: 'the signs' }));

    expect(await screen.findByRole('heading', { name: 'How to spot a scam' })).toBeOnTheScreen();
  });

  it('shows a web address before it opens it', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderArticle('scams');

    await userEvent.press(screen.getByRole('link', { name: 'your regulator' }));
    expect(screen.getByText('Open regulator.example?')).toBeOnTheScreen();
    expect(openUrl).not.toHaveBeenCalled();
    await pressButton('Open link');

    expect(openUrl).toHaveBeenCalledWith('https://regulator.example/check');
  });
});

describe('legal links', () => {
  it('open the configured privacy policy from the Help Center', async () => {
    await renderHelpCenter();

    await pressButton(/Privacy policy/);

    expect(await screen.findByText(/https:\/\/club\.example\/privacy/)).toBeOnTheScreen();
  });

  it('open the configured terms for a visitor at sign-up', async () => {
    await renderApp({ server: createServer(), user: null, route: { name: 'SignUp' } });

    await pressButton('Terms of use');

    expect(await screen.findByText(/https:\/\/club\.example\/terms/)).toBeOnTheScreen();
  });
});
