import { screen } from '@testing-library/react-native';

import { AccessibilityInfo } from 'react-native';
import { closeApp, press, renderApp } from '../../../test/render-app';
import { COLORS } from '../../ui/theme/colors';

it('applies a theme at once', async () => {
  await renderApp('/settings');

  await press('Sepia', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: COLORS.sepia.text });
});

it('gives system dialogs the dark scheme with the dark theme', async () => {
  const { services } = await renderApp('/settings');

  await press('Dark', 'radio');

  expect(services.setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('announces a changed font size', async () => {
  await renderApp('/settings');

  await press('Increase font size');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('110%');
});

it('keeps a setting after a relaunch', async () => {
  const { services } = await renderApp('/settings');
  await press('KJV', 'radio');
  await closeApp();

  await renderApp('/settings', { services });

  expect(screen.getByRole('radio', { name: 'KJV' })).toBeChecked();
});

it('stops increasing the font size at its maximum', async () => {
  await renderApp('/settings', { seedUserData: ({ settings }) => settings.updateSettings({ fontScale: 1.6 }) });

  expect(screen.getByRole('button', { name: 'Increase font size' })).toBeDisabled();
});

it.each([/publisher’s draft/, /model-labelled/, /no tracking/, /credit the sample authors/])(
  'states %s in About',
  async (statement) => {
    await renderApp('/about');

    expect(screen.getByText(statement)).toBeVisible();
  },
);
