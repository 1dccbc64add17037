import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DialogRequest<Value extends string = string> {
  title: string;
  message: string;
  choices: { value: Value; label: string; isDestructive?: boolean }[];
  /** Labels the button that closes the dialog without a choice. */
  dismissLabel: string;
}

export interface FeedbackState {
  dialog: (DialogRequest & { close: (value: string | null) => void }) | null;
  toast: string | null;
  /** Resolves to the chosen value, or to `null` if the dialog is dismissed or replaced. */
  showDialog: <Value extends string>(request: DialogRequest<Value>) => Promise<Value | null>;
  setToast: (message: string | null) => void;
}

export function createFeedbackStore(): StoreApi<FeedbackState> {
  return createStore<FeedbackState>((setState, getState) => ({
    dialog: null,
    toast: null,
    showDialog: (request) =>
      new Promise((resolve) => {
        getState().dialog?.close(null);
        function close(value: string | null): void {
          setState({ dialog: null });
          resolve(request.choices.find((choice) => choice.value === value)?.value ?? null);
        }
        setState({ dialog: { ...request, close } });
      }),
    setToast: (toast) => setState({ toast }),
  }));
}
