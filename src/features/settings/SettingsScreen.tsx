import { type Href, router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Download from 'lucide-react-native/icons/download';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Icon, type IconComponent } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { type Option, SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { useAccount, useProfile } from '@/features/account/AccountContext';
import { useCategoryState } from '@/features/health/useHealthSync';
import { formatMinuteOfDay } from '@/features/notifications/reminderTimes';
import { GOAL_OPTIONS } from '@/features/profile/profileOptions';
import { useWatchStatus, WATCH_STATUS_LABELS } from '@/features/watch/useWatchStatus';
import { useServices } from '@/services/ServicesContext';
import type { Appearance } from '@/theme/ThemeProvider';

import { AccountActions } from './AccountActions';
import { useAppearancePreference } from './AppearancePreference';
import { useSaveReporter } from './useSaveReporter';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

interface LinkRowProps {
  icon: IconComponent;
  title: string;
  value?: string;
  href: Href;
}

function LinkRow({ icon, title, value, href }: LinkRowProps): ReactElement {
  return (
    <ListRow
      leading={<Icon icon={icon} tone="accent" />}
      title={title}
      value={value}
      onPress={() => router.push(href)}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const account = useAccount();
  const profile = useProfile();
  const preference = useAppearancePreference();
  const reportSave = useSaveReporter();
  const { appearance } = useStore(preference.store);
  const { reminder, isBlocked } = useStore(account.notifications.store);
  const pendingCount = useStore(account.uploadQueue.store, (state) => state.operations.length);
  const { healthStore } = useServices();
  const isHealthOn = useCategoryState('workouts') === 'on';
  const watchStatus = useWatchStatus();
  const goalLabel = GOAL_OPTIONS.find((option) => option.value === profile.goal)?.label;
  const reminderLabel =
    reminder.isEnabled && !isBlocked ? formatMinuteOfDay(reminder.minuteOfDay) : 'Off';

  return (
    <Screen title="Settings" backButton="back">
      <RowGroup>
        <ListRow
          leading={<IconBadge icon={UserRound} />}
          title={profile.displayName}
          subtitle={account.email ?? 'Your profile'}
          accessibilityLabel={`Edit profile, ${profile.displayName}`}
          onPress={() => router.push('/settings/profile')}
        />
      </RowGroup>

      <SectionHeading title="Training" />
      <RowGroup>
        <LinkRow icon={Target} title="Goal" value={goalLabel} href="/settings/goal" />
        <LinkRow
          icon={Ruler}
          title="Units"
          value={`${profile.weightUnit}, ${profile.distanceUnit}`}
          href="/settings/units"
        />
        <LinkRow
          icon={Bell}
          title="Notifications"
          value={reminderLabel}
          href="/settings/notifications"
        />
        <SwitchRow
          leading={<Icon icon={Trophy} tone="accent" />}
          title="Show me on the boards"
          value={profile.leaderboardOptIn}
          onChange={(leaderboardOptIn) =>
            reportSave(account.profile.save({ ...profile, leaderboardOptIn }))
          }
        />
      </RowGroup>

      <SectionHeading title="Connections" />
      <RowGroup>
        <LinkRow
          icon={HeartPulse}
          title={healthStore.name}
          value={isHealthOn ? 'On' : 'Off'}
          href="/settings/health"
        />
        <LinkRow
          icon={Watch}
          title="Watch"
          value={watchStatus ? WATCH_STATUS_LABELS[watchStatus] : undefined}
          href="/settings/watch"
        />
      </RowGroup>

      <SectionHeading title="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => reportSave(preference.save(value))}
      />

      <SectionHeading title="Your data" />
      <RowGroup>
        <LinkRow
          icon={CloudUpload}
          title="Backup"
          value={pendingCount > 0 ? `${pendingCount} waiting` : 'Up to date'}
          href="/settings/backup"
        />
        <LinkRow icon={Download} title="Export" href="/settings/export" />
        <LinkRow icon={ShieldCheck} title="Privacy" href="/privacy" />
      </RowGroup>

      <AccountActions />
    </Screen>
  );
}
