import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../test/render-app';
import { LANDSCAPE_WINDOW, PHONE_WINDOW, setWindowSize, TABLET_WINDOW } from '../../../test/set-window-size';
import { swipe } from '../../../test/swipe';
import { TAB_ROLE } from '../../ui/touchable';

beforeEach(() => setWindowSize(PHONE_WINDOW));

describe('columns', () => {
  it('exposes only the column in view on a phone', async () => {
    await renderApp('/topic/justification');

    expect(screen.getByRole('heading', { name: 'Sample Catechism' })).toBeVisible();
    expect(screen.queryByRole('heading', { name: 'Sample Primer' })).toBeNull();
  });

  it('shows three columns side by side on a tablet', async () => {
    setWindowSize(TABLET_WINDOW);

    await renderApp('/topic/justification');

    expect(screen.getAllByRole('heading', { name: /Sample/ })).toHaveLength(3);
  });

  it('shows the column of the picked document', async () => {
    await renderApp('/topic/justification');

    await press('Revised (1)', TAB_ROLE);

    expect(screen.getByText('Good news for sinners')).toBeVisible();
  });

  it.each([
    { translationX: -120, expectedLabel: 'Primer (1)' },
    { translationX: -900, expectedLabel: 'Primer (1)' },
    { translationX: -40, expectedLabel: 'Catechism (2)' },
    { translationX: 120, expectedLabel: 'Catechism (2)' },
  ])('selects $expectedLabel after a swipe of $translationX points', async ({ translationX, expectedLabel }) => {
    await renderApp('/topic/justification');

    await swipe('column-swipe', translationX);

    expect(screen.getByRole(TAB_ROLE, { name: expectedLabel })).toBeSelected();
  });

  it('labels a rejection', async () => {
    await renderApp('/topic/justification');

    await press('Canons (1)', TAB_ROLE);

    expect(screen.getByText('Rejection of errors')).toBeVisible();
  });

  it('gathers the documents without a passage in one column', async () => {
    await renderApp('/topic/justification');

    await press('Not addressed in 2 documents');

    expect(screen.getByRole('heading', { name: 'Not addressed' })).toBeVisible();
    expect(screen.getByText('First Sample Confession')).toBeVisible();
    expect(screen.getByText('Sample Creed')).toBeVisible();
  });

  it('opens a passage in the Reader', async () => {
    const { getPathname } = await renderApp('/topic/justification');

    await press(/^Q\. 7/);

    expect(getPathname()).toBe('/passage/catechism.7');
  });
});

it('keeps the topic name as the heading when large text moves it into the bar', async () => {
  setWindowSize({ ...PHONE_WINDOW, fontScale: 2 });

  await renderApp('/topic/justification');

  expect(screen.getByRole('heading', { name: 'Justification' })).toBeVisible();
  expect(screen.queryByText(/^How a sinner is pardoned/)).toBeNull();
});

it('opens a key verse', async () => {
  const { getPathname } = await renderApp('/topic/authority-of-scripture');
  await press('Key verses');

  await press('2 Timothy 3:16');

  expect(getPathname()).toBe('/verse/2TI.3.16');
});

it.each([PHONE_WINDOW, LANDSCAPE_WINDOW])('opens a related topic at $width × $height', async (window) => {
  setWindowSize(window);
  const { getPathname } = await renderApp('/topic/justification');
  await press('Related topics');

  await press(/^Atonement/);

  expect(getPathname()).toBe('/topic/atonement');
});

describe('sharing', () => {
  it.each([
    { part: 'the description', expectedText: 'Justification\nHow a sinner is pardoned' },
    { part: 'a primary passage in full', expectedText: 'God forgives us, because of Jesus.\n\n— Sample Primer 2' },
    { part: 'the other citations', expectedText: 'See also:\nSample Catechism 8\n' },
    { part: 'the label of a rejection', expectedText: 'Sample Canons 1.R1 (Rejection of errors)' },
    { part: 'the documents without a passage', expectedText: 'Not addressed:\nFirst Sample Confession\nSample Creed' },
  ])('includes $part', async ({ expectedText }) => {
    const { services } = await renderApp('/topic/justification');

    await press('Share topic');

    expect(services.textSharing.shareText).toHaveBeenCalledWith(expect.stringContaining(expectedText));
  });

  it('reports a failure', async () => {
    const { services } = await renderApp('/topic/justification');
    services.textSharing.shareText.mockRejectedValue(new Error('No share sheet'));

    await press('Share topic');

    expect(screen.getByText('Couldn’t share, try again')).toBeVisible();
  });
});

it('shows Not found for an unknown topic', async () => {
  await renderApp('/topic/unknown');

  expect(screen.getByRole('heading', { name: 'Not found' })).toBeVisible();
});
