import { useRef, useState } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { formatRouteError } from '@/i18n/routes/formatRouteError';

type Options = {
  /** Shown and spoken once the change is stored. */
  successText?: string;
  onSuccess?: () => void;
  /** Receives the text of a failure instead of a toast. */
  onError?: (errorText: string) => void;
};

export type RouteChange = {
  isBusy: boolean;
  runChange: (change: () => Promise<unknown>, options?: Options) => Promise<void>;
};

/** Runs one change to the route book at a time, and tells the user how it went. */
export function useRouteChange(): RouteChange {
  const formatter = useFormatter();
  const { messages } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runChange(change: () => Promise<unknown>, options: Options = {}): Promise<void> {
    if (isRunningRef.current) return;
    const {
      successText,
      onSuccess,
      onError = (text) => messages.showToast({ text, tone: 'error' }),
    } = options;
    isRunningRef.current = true;
    setIsBusy(true);
    await change().then(
      () => {
        if (successText) messages.showToast({ text: successText, tone: 'success' });
        onSuccess?.();
      },
      (error: unknown) => onError(formatRouteError(formatter, error)),
    );
    isRunningRef.current = false;
    setIsBusy(false);
  }

  return { isBusy, runChange };
}
