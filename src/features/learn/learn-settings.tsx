import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatTimeOfDay } from '../../domain/learn/format-schedule';
import { getTimeOfDay, setTimeOfDay } from '../../domain/learn/reminder';
import { NEW_PER_DAY_RANGE } from '../../domain/settings/settings';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Notice } from '../../ui/notice';
import { SectionHeading } from '../../ui/section-heading';
import { SettingRow } from '../../ui/setting-row';
import { Stepper } from '../../ui/stepper';
import { useTheme } from '../../ui/theme/theme';
import { Toggle } from '../../ui/toggle';
import { useReportFailure } from '../../ui/use-report-failure';
import { useSettings, useUiState, useUserData } from '../../user-data/user-data-context';
import { useUpdateSettings } from '../common';

/** A day without a daylight saving change, on which every time of day exists. */
const PICKER_DATE = new Date(2000, 0, 1);

/** The Learning section of Settings. */
export function LearnSettings() {
  const { newPerDay, reminderOn } = useSettings();
  const isReminderBlocked = useUiState('isReminderBlocked');
  const updateSettings = useUpdateSettings();
  return (
    <>
      <SectionHeading>Learning</SectionHeading>
      <Card style={styles.card}>
        <SettingRow label="New cards per day">
          <Stepper
            label="new cards per day"
            value={newPerDay}
            range={NEW_PER_DAY_RANGE}
            onChange={(value) => updateSettings({ newPerDay: value })}
          />
        </SettingRow>
        <ReminderToggle />
        {reminderOn && <ReminderTimeControl />}
        {!reminderOn && isReminderBlocked && <PermissionGuidance />}
      </Card>
    </>
  );
}

function ReminderToggle() {
  const { notifications } = useServices();
  const { settings, uiState } = useUserData();
  const { reminderOn } = useSettings();
  const reportFailure = useReportFailure();

  async function setReminderOn(isRequested: boolean) {
    const isBlocked = isRequested && !(await notifications.requestPermission());
    await uiState.setValue('isReminderBlocked', isBlocked);
    await settings.updateSettings({ reminderOn: isRequested && !isBlocked });
  }

  return (
    <SettingRow label="Daily reminder" description="Only on days when cards are due">
      <Toggle
        label="Daily reminder"
        value={reminderOn}
        onChange={(value) => reportFailure(setReminderOn(value), 'Couldn’t change the reminder')}
      />
    </SettingRow>
  );
}

function ReminderTimeControl() {
  const { TimePicker } = useServices();
  const { isDark } = useTheme();
  const updateSettings = useUpdateSettings();
  const time = setTimeOfDay(PICKER_DATE, useSettings().reminderTime);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SettingRow label="Reminder time">
        <Chip
          icon={Clock}
          label={formatTimeOfDay(time)}
          aria-label={`Reminder time, ${formatTimeOfDay(time)}`}
          aria-expanded={isPickerOpen}
          isSelected={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
      </SettingRow>
      {isPickerOpen && (
        <TimePicker
          label="Time of day"
          value={time}
          isDark={isDark}
          onChange={(value) => updateSettings({ reminderTime: getTimeOfDay(value) })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function PermissionGuidance() {
  const { notifications } = useServices();
  const reportFailure = useReportFailure();
  return (
    <>
      <Notice
        icon={BellOff}
        title="Notifications are not allowed"
        message="Allow notifications for this app in the system settings, then turn the reminder on again."
      />
      <Button
        variant="text"
        label="Open system settings"
        onPress={() => reportFailure(notifications.openSystemSettings(), 'Couldn’t open the system settings')}
        style={styles.settingsButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  settingsButton: { marginVertical: -8 },
});
