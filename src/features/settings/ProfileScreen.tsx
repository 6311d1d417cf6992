import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Screen } from '@/components/Screen';
import { useAccount, useProfile } from '@/features/account/AccountContext';
import {
  createProfileDraft,
  parseProfileDraft,
  type ProfileDraft,
} from '@/features/profile/profileDraft';
import { HeightFields, IdentityFields } from '@/features/profile/ProfileFields';
import { useCurrentTime } from '@/services/useCurrentTime';

import { useSaveReporter } from './useSaveReporter';

export function ProfileScreen(): ReactElement {
  const account = useAccount();
  const savedProfile = useProfile();
  const navigation = useNavigation();
  const reportSave = useSaveReporter();
  const [changes, setChanges] = useState<Partial<ProfileDraft> | null>(null);
  const [status, setStatus] = useState<'editing' | 'invalid' | 'saved'>('editing');
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const draft = { ...createProfileDraft(savedProfile), ...changes };
  const { profile, errors } = parseProfileDraft(draft, new Date(useCurrentTime()).getFullYear());

  usePreventRemove(changes !== null && status !== 'saved', ({ data }) =>
    setLeaveAction(data.action),
  );

  // Leaving waits for the render in which usePreventRemove has been switched off.
  useEffect(() => {
    if (status === 'saved' && navigation.canGoBack()) navigation.goBack();
  }, [navigation, status]);

  function saveProfile(): void {
    if (!profile) return setStatus('invalid');
    // Feet and inches are rounded, so parsing an untouched height would change it.
    const isHeightEdited = changes?.heightText !== undefined || changes?.inchesText !== undefined;
    const { heightCm } = isHeightEdited ? profile : savedProfile;
    reportSave(account.profile.save({ ...profile, heightCm }).then(() => setStatus('saved')));
  }

  const fieldProps = {
    draft,
    errors: status === 'invalid' ? errors : {},
    onChange: (edit: Partial<ProfileDraft>) => setChanges({ ...changes, ...edit }),
  };
  return (
    <Screen
      title="Profile"
      backButton="back"
      footer={<Button label="Save" disabled={changes === null} onPress={saveProfile} />}
    >
      <IdentityFields {...fieldProps} />
      <HeightFields {...fieldProps} />
      <ConfirmSheet
        visible={leaveAction !== null}
        title="Discard your changes?"
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => leaveAction && navigation.dispatch(leaveAction)}
        onCancel={() => setLeaveAction(null)}
      />
    </Screen>
  );
}
