import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { PickerField } from '@/components/PickerField';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { useAccount } from '@/features/account/AccountContext';
import { useSaveReporter } from '@/features/settings/useSaveReporter';
import { useServices } from '@/services/ServicesContext';

import { listReminderTimes } from './reminderTimes';

export function NotificationsScreen(): ReactElement {
  const { reminders } = useServices();
  const { notifications } = useAccount();
  const { reminder, isBlocked } = useStore(notifications.store);
  const reportSave = useSaveReporter();

  return (
    <Screen title="Notifications" backButton="back">
      <RowGroup>
        <SwitchRow
          title="Daily reminder"
          subtitle="One nudge a day, at a time that suits you"
          value={reminder.isEnabled}
          onChange={(isEnabled) => reportSave(notifications.updateReminder({ isEnabled }))}
        />
      </RowGroup>
      {reminder.isEnabled && (
        <PickerField
          label="Remind me at"
          options={listReminderTimes()}
          value={reminder.minuteOfDay}
          onChange={(minuteOfDay) => reportSave(notifications.updateReminder({ minuteOfDay }))}
        />
      )}
      {isBlocked && (
        <Banner
          variant="warning"
          message="Notifications are off for Homestretch, so the reminder can’t appear."
          action={{ label: 'Open Settings', onPress: () => void reminders.openSettings() }}
        />
      )}
    </Screen>
  );
}
