import Check from 'lucide-react-native/icons/check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { getErrorCodeMessage } from '@/api/errorMessages';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useAccount } from '@/features/account/AccountContext';
import { useUploadOperation } from '@/sync/useUploadOperation';

export function BackupRow({ workoutId }: { workoutId: string }): ReactElement {
  const { uploadQueue } = useAccount();
  const operation = useUploadOperation(uploadQueue, workoutId);
  if (!operation) {
    return (
      <ListRow
        leading={<Icon icon={CloudCheck} tone="textSecondary" />}
        title="Saved and backed up"
        trailing={<Icon icon={Check} tone="success" />}
      />
    );
  }
  if (!operation.rejectionCode) {
    return (
      <ListRow
        leading={<Icon icon={CloudUpload} tone="textSecondary" />}
        title="Saved on this phone"
        subtitle="Waiting to back up"
      />
    );
  }
  return (
    <ListRow
      leading={<Icon icon={CloudAlert} tone="warning" />}
      title="Saved on this phone only"
      subtitle={`The backup failed. ${getErrorCodeMessage(operation.rejectionCode)}`}
      trailing={
        <Button
          variant="text"
          size="small"
          label="Retry"
          accessibilityLabel="Retry backup"
          onPress={() => void uploadQueue.retryRejected()}
        />
      }
    />
  );
}
