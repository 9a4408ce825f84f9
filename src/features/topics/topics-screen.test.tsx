import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, press, renderApp } from '../../../test/render-app';

async function typeFilter(text: string) {
  fireEvent.changeText(screen.getByLabelText('Filter topics'), text);
  await flushUpdates();
}

it('opens a topic from the list', async () => {
  const { getPathname } = await renderApp('/topics');

  await press(/^Providence/);

  expect(getPathname()).toBe('/topic/providence');
});

it('filters by alias and shows the alias that matched', async () => {
  await renderApp('/topics');

  await typeFilter('sola fi');

  expect(screen.getByRole('button', { name: 'Justification' })).toHaveTextContent(/Matches “sola fide”/);
  expect(screen.queryByText('Providence')).toBeNull();
});

it('leads from an empty result back to all topics', async () => {
  await renderApp('/topics');
  await typeFilter('zebra');

  await press('Show all topics');

  expect(screen.getByText('Providence')).toBeVisible();
});

describe('in the Reader', () => {
  it('opens a topic of the passage', async () => {
    const { getPathname } = await renderApp('/passage/catechism.8');

    await press('Saving Faith');

    expect(getPathname()).toBe('/topic/saving-faith');
  });

  it('opens a parallel passage', async () => {
    const { getPathname } = await renderApp('/passage/catechism.7');

    await press(/^Sample Primer 2/);

    expect(getPathname()).toBe('/passage/primer.2');
  });

  it('has neither section for a passage without topics or parallels', async () => {
    await renderApp('/passage/canons.conclusion');

    expect(screen.queryByRole('heading', { name: /^(Topics|In other documents)$/ })).toBeNull();
  });
});
