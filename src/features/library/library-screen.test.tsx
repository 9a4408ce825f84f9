import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/create-test-services';
import { press, renderApp } from '../../../test/render-app';

describe('Library', () => {
  it('shows the type, year and size of a document', async () => {
    await renderApp('/');

    expect(screen.getByRole('button', { name: 'Sample Catechism, Catechism, 2027, 12 questions' })).toBeVisible();
  });

  it('says that it is the sample library', async () => {
    await renderApp('/');

    expect(screen.getByText('Sample library')).toBeVisible();
  });

  it('continues from the last passage read', async () => {
    const { getPathname } = await renderApp('/passage/catechism.7');
    await press('Back');

    await press(/^Continue/);

    expect(getPathname()).toBe('/passage/catechism.7');
  });

  it('offers the first passage when the last one read is not in this library', async () => {
    await renderApp('/', { seedUserData: ({ uiState }) => uiState.setValue('lastReadPassageId', 'removed.1') });

    expect(screen.getByRole('button', { name: /^Start here/ })).toBeVisible();
  });

  it('shows the Lord’s Day of the most recent Sunday', async () => {
    const services = createTestServices();
    services.clock.now = new Date(2027, 0, 20);

    await renderApp('/', { services });

    expect(screen.getByText('Lord’s Day 3 · Q. 7–9')).toBeVisible();
  });

  it('opens a one-passage creed in the Reader', async () => {
    const { getPathname } = await renderApp('/');

    await press(/^Sample Creed/);

    expect(getPathname()).toBe('/passage/creed.1');
  });
});

describe('Document', () => {
  it('groups the contents by chapter', async () => {
    await renderApp('/document/first');

    expect(screen.getAllByRole('heading', { name: /^Chapter \d/ })).toHaveLength(4);
  });

  it('shows the edition and the required credit', async () => {
    await renderApp('/document/canons');

    expect(screen.getByText('Edition: Sample text written for this app. © The sample authors')).toBeVisible();
  });

  it('labels a rejection in the contents', async () => {
    await renderApp('/document/canons');

    expect(screen.getByRole('button', { name: /Rejected: pardon is earned/ })).toHaveTextContent(/Rejection of errors/);
  });

  it('opens the first passage from Read', async () => {
    const { getPathname } = await renderApp('/document/first');

    await press('Read');

    expect(getPathname()).toBe('/passage/first.1.1');
  });
});
