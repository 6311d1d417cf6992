import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatMinuteOfDay } from '@/features/notifications/reminderTimes';

import type { DevServices } from '../createDevServices';
import { PanelButton, PanelSection, PanelText } from './controls';

export function NotificationSection({ services }: { services: DevServices }): ReactElement {
  const { push, reminders } = services;
  const { permission, reminder } = useStore(reminders.store);

  return (
    <PanelSection title="Notifications">
      <PanelButton
        label="Deny notifications"
        isSelected={permission === 'denied'}
        onPress={() => reminders.store.setState({ permission: 'denied' })}
      />
      <PanelButton
        label="Open a push message"
        onPress={() => push.fireMessage({ path: '/boards' })}
      />
      <PanelText>
        {reminder ? `Reminder at ${formatMinuteOfDay(reminder.minuteOfDay)}` : 'No reminder set'}
      </PanelText>
    </PanelSection>
  );
}
