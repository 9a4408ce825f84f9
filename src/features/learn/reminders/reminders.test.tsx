import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createCardState } from '../../../../test/create-card-state';
import { createTestServices, type TestServices } from '../../../../test/create-test-services';
import { foregroundApp, pressButtons, seedProgress } from '../../../../test/learn-actions';
import { closeApp, flushUpdates, press, renderApp } from '../../../../test/render-app';

const GUIDANCE = 'Notifications are not allowed';

const getToggle = () => screen.getByRole('switch', { name: 'Daily reminder' });
const waitForFirstReminder = ({ notifications }: TestServices, expectedTime: Date | undefined) =>
  waitFor(() => expect(notifications.reminders[0]?.time).toEqual(expectedTime));

/** Launches at 09:00 with one due card and a reminder at 20:00. */
async function renderWithReminder(url: string) {
  const services = createTestServices();
  services.notifications.isGranted = true;
  const seedUserData = seedProgress([createCardState()], { reminderOn: true, reminderTime: '20:00' });
  const app = await renderApp(url, { services, seedUserData });
  await waitForFirstReminder(services, new Date(2027, 0, 13, 20));
  return app;
}

async function changeReminderTime(timeOfDay: string) {
  await press(/^Reminder time/);
  fireEvent.changeText(screen.getByLabelText('Time of day'), timeOfDay);
  await flushUpdates();
}

describe('permission', () => {
  it('is not requested at launch', async () => {
    const { services } = await renderApp('/settings');

    expect(services.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('when granted turns the reminder on', async () => {
    const { services } = await renderApp('/settings', { seedUserData: seedProgress([createCardState()]) });

    await press('Daily reminder', 'switch');

    await waitForFirstReminder(services, new Date(2027, 0, 14, 8));
    expect(getToggle()).toBeChecked();
  });

  it('when denied leaves the toggle off and links to the system settings', async () => {
    const { services } = await renderApp('/settings');
    services.notifications.isPromptAccepted = false;

    await press('Daily reminder', 'switch');
    await press('Open system settings');

    expect(getToggle()).not.toBeChecked();
    expect(services.notifications.openSystemSettings).toHaveBeenCalled();
  });

  it('when revoked turns the reminder off and shows the guidance', async () => {
    const { services } = await renderWithReminder('/settings');

    services.notifications.isGranted = false;
    await foregroundApp();

    expect(await screen.findByText(GUIDANCE)).toBeVisible();
    expect(getToggle()).not.toBeChecked();
    await waitForFirstReminder(services, undefined);
  });

  it('when missing overrules an imported reminder setting', async () => {
    const { userData } = await renderApp('/settings');

    await act(() => userData.settings.updateSettings({ reminderOn: true }));

    expect(await screen.findByText(GUIDANCE)).toBeVisible();
    expect(userData.settings.getValue().reminderOn).toBe(false);
  });

  it('when granted in the system settings removes the guidance', async () => {
    const { services } = await renderApp('/settings');
    services.notifications.isPromptAccepted = false;
    await press('Daily reminder', 'switch');
    await screen.findByText(GUIDANCE);

    services.notifications.isGranted = true;
    await foregroundApp();

    expect(screen.queryByText(GUIDANCE)).toBeNull();
  });
});

describe('schedule', () => {
  it('moves to the next due day after a review', async () => {
    const { services } = await renderWithReminder('/review');

    await pressButtons('Show answer', 'Good, 25 days');

    await waitForFirstReminder(services, new Date(2027, 1, 7, 20));
  });

  it('follows the reminder time', async () => {
    const { services } = await renderWithReminder('/settings');

    await changeReminderTime('18:45');

    await waitForFirstReminder(services, new Date(2027, 0, 13, 18, 45));
  });

  it('has no second reminder on a day that has had one, even after a relaunch', async () => {
    const { services } = await renderWithReminder('/settings');
    await flushUpdates();
    await closeApp();
    services.clock.now = new Date(2027, 0, 13, 20, 30);
    await renderApp('/settings', { services });

    await changeReminderTime('21:00');

    await waitForFirstReminder(services, new Date(2027, 0, 14, 21));
  });

  it('is emptied when the only started deck is turned off', async () => {
    const { services } = await renderWithReminder('/learn');

    await press('Sample Catechism deck', 'switch');

    await waitForFirstReminder(services, undefined);
  });

  it('is emptied when the reminder is turned off', async () => {
    const { services } = await renderWithReminder('/settings');

    await press('Daily reminder', 'switch');

    await waitForFirstReminder(services, undefined);
  });

  it('rolls forward on foregrounding', async () => {
    const { services } = await renderWithReminder('/');

    services.clock.now = new Date(2027, 2, 1, 9);
    await foregroundApp();

    await waitForFirstReminder(services, new Date(2027, 2, 1, 20));
  });

  it('is not written again when unchanged', async () => {
    const { services } = await renderWithReminder('/');
    services.notifications.replaceReminders.mockClear();

    await foregroundApp();

    expect(services.notifications.replaceReminders).not.toHaveBeenCalled();
  });

  it('is written once more for all the changes made during a write', async () => {
    const { services } = await renderWithReminder('/settings');
    const { replaceReminders } = services.notifications;
    let finishWrite = () => {};
    replaceReminders.mockClear().mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));
    await changeReminderTime('18:00');
    for (const timeOfDay of ['18:15', '18:30']) {
      fireEvent.changeText(screen.getByLabelText('Time of day'), timeOfDay);
      await flushUpdates();
    }

    await act(async () => finishWrite());

    await waitForFirstReminder(services, new Date(2027, 0, 13, 18, 30));
    expect(replaceReminders).toHaveBeenCalledTimes(2);
  });

  it('reports a failure', async () => {
    const { services } = await renderWithReminder('/settings');
    services.notifications.replaceReminders.mockRejectedValueOnce(new Error('Scheduling failed'));

    await changeReminderTime('18:45');

    expect(await screen.findByText('Couldn’t update your reminders')).toBeVisible();
  });

  it('is written at the next sync after a failure', async () => {
    const { services } = await renderWithReminder('/settings');
    services.notifications.replaceReminders.mockRejectedValueOnce(new Error('Scheduling failed'));
    await changeReminderTime('18:45');

    await foregroundApp();

    await waitForFirstReminder(services, new Date(2027, 0, 13, 18, 45));
  });
});

describe('a tap on a reminder', () => {
  it('opens Review', async () => {
    const { services, getPathname } = await renderApp('/');

    await act(async () => services.notifications.tapReminder());

    expect(getPathname()).toBe('/review');
  });

  it('opens Review when it launches the app', async () => {
    const services = createTestServices();
    services.notifications.tapReminder();

    await renderApp('/', { services });

    expect(await screen.findByRole('button', { name: 'Show answer' })).toBeVisible();
  });
});

it('stores the number of new cards per day', async () => {
  const { userData } = await renderApp('/settings');

  await press('Decrease new cards per day');

  expect(userData.settings.getValue().newPerDay).toBe(9);
});
