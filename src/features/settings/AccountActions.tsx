import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { getErrorMessage } from '@/api/errorMessages';
import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useAccount, useAuth } from '@/features/account/AccountContext';
import { useServices } from '@/services/ServicesContext';

import { describePendingUploads } from './pendingUploads';

interface AccountSheetProps {
  visible: boolean;
  onClose: () => void;
}

function SignOutSheet({ visible, onClose }: AccountSheetProps): ReactElement {
  const auth = useAuth();
  const { operations } = useStore(useAccount().uploadQueue.store);
  const hasPending = operations.length > 0;

  return (
    <ConfirmSheet
      visible={visible}
      icon={hasPending ? CloudAlert : LogOut}
      iconTone={hasPending ? 'warning' : 'accent'}
      title={hasPending ? 'Not everything is backed up' : 'Sign out?'}
      message={
        hasPending
          ? `Still only on this phone: ${describePendingUploads(operations)}. The backup continues when you sign in here again.`
          : 'Everything is backed up, and will be here when you sign in again.'
      }
      confirmLabel={hasPending ? 'Sign out anyway' : 'Yes, sign out'}
      onConfirm={() => void auth.signOut()}
      onCancel={onClose}
    />
  );
}

function DeleteAccountSheet({ visible, onClose }: AccountSheetProps): ReactElement {
  const auth = useAuth();
  const { snackbar } = useServices();
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function deleteAccount(): void {
    setIsDeleting(true);
    setErrorMessage(null);
    auth.deleteAccount().then(
      () => snackbar.show({ text: 'Your account has been deleted.' }),
      (error: unknown) => {
        setIsDeleting(false);
        setErrorMessage(getErrorMessage(error));
      },
    );
  }

  return (
    <ConfirmSheet
      visible={visible}
      icon={Trash2}
      title="Delete your account?"
      message="Your profile, workouts, weigh-ins and places on the boards are erased from this phone and our server. This can’t be undone. What you shared with your health app stays there."
      confirmLabel="Delete everything"
      isDestructive
      isLoading={isDeleting}
      onConfirm={deleteAccount}
      onCancel={onClose}
    >
      {errorMessage && <Banner variant="error" message={errorMessage} />}
    </ConfirmSheet>
  );
}

export function AccountActions(): ReactElement {
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Icon icon={LogOut} tone="accent" />}
          title="Sign out"
          trailing={null}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          leading={<Icon icon={Trash2} tone="danger" />}
          title="Delete account"
          titleTone="danger"
          trailing={null}
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      <SignOutSheet visible={openSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet visible={openSheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
