import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../test/render-app';
import { waitForPreload } from '../../../test/wait-for-preload';
import { TAB_ROLE } from '../touchable';

it('mounts an unselected tab after launch, without showing it', async () => {
  await renderApp('/');
  expect(screen.queryByText('Atonement', { includeHiddenElements: true })).toBeNull();

  await waitForPreload();

  expect(screen.getByText('Atonement', { includeHiddenElements: true })).not.toBeVisible();
});

it('shows a preloaded tab when it is pressed', async () => {
  await renderApp('/');
  await waitForPreload();

  await press('Topics', TAB_ROLE);

  expect(screen.getByText('Atonement')).toBeVisible();
});

it('returns to the segment of My Stuff that was left', async () => {
  await renderApp('/saved');
  await press('Notes', 'radio');
  await press('Topics', TAB_ROLE);

  await press('My Stuff', TAB_ROLE);

  expect(screen.getByRole('radio', { name: 'Notes' })).toBeChecked();
});

it('keeps the parameters of a tab that was left before the preload', async () => {
  await renderApp('/saved?segment=notes');
  await press('Topics', TAB_ROLE);
  await waitForPreload();

  await press('My Stuff', TAB_ROLE);

  expect(screen.getByRole('radio', { name: 'Notes' })).toBeChecked();
});

it('stays on a linked screen while the tabs beneath it preload', async () => {
  const { getPathname } = await renderApp('/passage/catechism.1');

  await waitForPreload();

  expect(getPathname()).toBe('/passage/catechism.1');
});
