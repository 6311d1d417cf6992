import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { getErrorCodeMessage } from '@/api/errorMessages';
import { Button } from '@/components/Button';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { StateView } from '@/components/StateView';
import { useAccount } from '@/features/account/AccountContext';
import { useServices } from '@/services/ServicesContext';

import { describePendingUploads } from './pendingUploads';

export function BackupScreen(): ReactElement {
  const { uploadQueue } = useAccount();
  const { snackbar } = useServices();
  const { operations } = useStore(uploadQueue.store);
  const [isSending, setIsSending] = useState(false);
  const rejectionCodes = [...new Set(operations.map((operation) => operation.rejectionCode))];

  async function sendNow(): Promise<void> {
    setIsSending(true);
    await Promise.allSettled([uploadQueue.retryRejected()]);
    setIsSending(false);
    if (uploadQueue.store.getState().operations.length === 0) return;
    snackbar.show({ text: 'The backup didn’t finish. Everything is still safe on this phone.' });
  }

  if (operations.length === 0) {
    return (
      <Screen title="Backup" backButton="back">
        <StateView
          icon={CloudCheck}
          tone="success"
          title="Everything is backed up"
          message="Sign in on a new phone and your workouts and weigh-ins will be there."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Backup"
      subtitle="These are safe on this phone, but not backed up yet."
      backButton="back"
      footer={<Button label="Back up now" isLoading={isSending} onPress={() => void sendNow()} />}
    >
      <RowGroup>
        {rejectionCodes.map((code) => (
          <ListRow
            key={code ?? 'pending'}
            leading={
              code ? (
                <IconBadge icon={CloudAlert} tone="warning" />
              ) : (
                <IconBadge icon={CloudUpload} />
              )
            }
            title={describePendingUploads(operations.filter((item) => item.rejectionCode === code))}
            subtitle={code ? getErrorCodeMessage(code) : 'Backs up by itself when you’re online'}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
