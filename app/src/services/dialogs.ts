export interface ConfirmationOptions {
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface Dialogs {
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
}
