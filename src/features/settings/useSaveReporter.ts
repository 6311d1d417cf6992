import { useServices } from '@/services/ServicesContext';

/** Returns a function that tells the member when a setting could not be stored. */
export function useSaveReporter(): (save: Promise<unknown>) => void {
  const { snackbar } = useServices();
  return (save) => {
    save.catch(() =>
      snackbar.show({ text: 'That change wasn’t saved. Is your phone’s storage full?' }),
    );
  };
}
