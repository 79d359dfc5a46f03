import { createContext, use } from 'react';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const ShowToastContext = createContext<(toast: Toast | null) => void>(() => undefined);

/** Shows a short message above everything, sheets included. Null takes it away. */
export const useToast = () => use(ShowToastContext);
