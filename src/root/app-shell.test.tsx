import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../test/create-test-services';
import { openSqlDatabase } from '../../test/open-sql-database';
import { mountApp, press, renderApp } from '../../test/render-app';

it.each([
  '/document/unknown',
  '/passage/catechism.99',
  '/verse/ROM.17.1',
  '/verse/nonsense',
  '/scripture/XYZ',
  '/scripture/ROM/17',
  '/unknown/route',
])('shows the not-found screen at %s', async (url) => {
  await renderApp(url);

  expect(screen.getByRole('heading', { name: 'Not found' })).toBeVisible();
});

it('retries a failed startup', async () => {
  const services = createTestServices();
  jest.spyOn(services, 'openContentDatabase').mockRejectedValueOnce(new Error('No space left on device'));
  mountApp('/', services);
  expect(await screen.findByText('No space left on device')).toBeVisible();

  await press('Try again');

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeVisible();
});

it('recovers from a crashed screen on retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const database = openSqlDatabase();
  await renderApp('/', { services: { ...createTestServices(), openContentDatabase: async () => database } });
  const getAll = jest.spyOn(database, 'getAll').mockImplementation(() => {
    throw new Error('disk I/O error');
  });
  await press(/^Sample Primer/);
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  getAll.mockRestore();

  await press('Try again');

  expect(await screen.findByText('Sample Primer')).toBeVisible();
  consoleError.mockRestore();
});
