export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface Snackbar {
  show(message: SnackbarMessage): void;
}
