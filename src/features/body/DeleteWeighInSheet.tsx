import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import type { BodyRecord } from '@/api/types';
import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAccount, useProfile } from '@/features/account/AccountContext';
import { useHealthDeletionNotice } from '@/features/health/useHealthSync';
import { formatLongDate } from '@/units/dates';
import { formatWeight, joinQuantity } from '@/units/quantities';

interface DeleteWeighInSheetProps {
  record: BodyRecord;
  onClose: () => void;
}

export function DeleteWeighInSheet({ record, onClose }: DeleteWeighInSheetProps): ReactElement {
  const { bodyRecords } = useAccount();
  const weightText = joinQuantity(formatWeight(record.weightKg, useProfile().weightUnit));
  const healthNotice = useHealthDeletionNotice('weighIns', record.id) ?? '';
  const deletion = useMutation({
    mutationFn: () => bodyRecords.remove(record),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      visible
      icon={Trash}
      title="Delete this weigh-in?"
      message={`${weightText} on ${formatLongDate(record.measuredAt)}. ${healthNotice}`}
      confirmLabel="Delete"
      cancelLabel="Keep weigh-in"
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    >
      {deletion.isError && (
        <Banner variant="error" message="The weigh-in wasn’t deleted. Try again." />
      )}
    </ConfirmSheet>
  );
}
