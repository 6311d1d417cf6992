import { useMutation, useQuery } from '@tanstack/react-query';

import type { DataExport } from '@/api/types';
import { useAccount } from '@/features/account/AccountContext';
import { useServices } from '@/services/ServicesContext';

const QUERY_KEY = ['dataExport'];
const POLL_INTERVAL_MS = 1_000;

interface DataExportControls {
  /** Undefined while loading; null when the member has never exported. */
  dataExport: DataExport | null | undefined;
  error: unknown;
  isBusy: boolean;
  requestExport: () => void;
  shareExport: (exportId: string) => void;
}

export function isBuilding(dataExport: DataExport | null | undefined): boolean {
  return dataExport?.state === 'pending' || dataExport?.state === 'running';
}

export function useDataExport(): DataExportControls {
  const { api, queryClient, uploadQueue } = useAccount();
  const { share } = useServices();

  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => api.get('/me/export'),
    staleTime: 0,
    refetchInterval: ({ state }) => isBuilding(state.data) && POLL_INTERVAL_MS,
  });
  const action = useMutation({ mutationFn: (run: () => Promise<unknown>) => run() });

  async function requestExport(): Promise<void> {
    // The server can export only what has been uploaded.
    await uploadQueue.flush();
    queryClient.setQueryData(QUERY_KEY, await api.post('/me/export'));
  }

  function shareExport(exportId: string): Promise<void> {
    return share.shareDownload({
      name: 'homestretch-export.zip',
      mimeType: 'application/zip',
      url: api.resolveUrl(`/me/export/${exportId}/file`),
      headers: { Authorization: `Bearer ${api.authentication?.token}` },
    });
  }

  return {
    dataExport: query.data,
    error: action.error ?? query.error,
    isBusy: action.isPending,
    requestExport: () => action.mutate(requestExport),
    shareExport: (exportId) => action.mutate(() => shareExport(exportId)),
  };
}
