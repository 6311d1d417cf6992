import type { Services } from '@/services/services';
import type { UploadQueue } from '@/sync/UploadQueue';

interface AccountModule {
  /** Reads the module's state from the phone, before the first screen shows. */
  load?(): Promise<void>;
  /** Runs after launch, on return to the foreground and on reconnection. */
  refresh?(): Promise<void>;
  dispose?(): void;
}

export interface AccountLifecycle {
  /** Uploads what is pending and refreshes every module. Never rejects. */
  refresh(): Promise<void>;
  /** Stops all activity and keeps the stored data. */
  dispose(): void;
}

/** Rejects, with every module stopped, when one of them fails to load. */
export async function startModules(
  { appState, network }: Pick<Services, 'appState' | 'network'>,
  uploadQueue: UploadQueue,
  modules: AccountModule[],
): Promise<AccountLifecycle> {
  function disposeModules(): void {
    uploadQueue.dispose();
    [...modules].reverse().forEach((accountModule) => accountModule.dispose?.());
  }

  try {
    await uploadQueue.load();
    for (const accountModule of modules) await accountModule.load?.();
  } catch (error) {
    disposeModules();
    throw error;
  }

  async function refreshModules(): Promise<void> {
    // A module whose refresh fails keeps its stored state until the next trigger.
    await Promise.allSettled([
      uploadQueue.flush(),
      ...modules.map((accountModule) => accountModule.refresh?.()),
    ]);
  }

  const subscriptions = [
    appState.subscribeToForeground(() => void refreshModules()),
    network.subscribeToReconnection(() => void refreshModules()),
  ];
  void refreshModules();

  return {
    refresh: refreshModules,
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      disposeModules();
    },
  };
}
