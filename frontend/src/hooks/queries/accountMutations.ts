import { useMutation } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import type { ParseKeys } from 'i18next';

import { getErrorCode } from '@/api/httpClient';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

const ERROR_KEYS_BY_CODE = new Map<string | null, ParseKeys>([
  ['invalid_email', 'account.errors.invalidEmail'],
  ['invalid_code', 'account.errors.invalidCode'],
  ['rate_limited', 'account.errors.rateLimited'],
  ['unauthorized', 'account.errors.unauthorized'],
]);

export type AccountMutation<Input> = {
  mutate(input: Input): void;
  reset(): void;
  isIdle: boolean;
  isPending: boolean;
  errorCode: string | null;
  errorText: string | null;
};

type Options = {
  /** Shown and spoken as a toast, which outlasts the screen. */
  getSuccessText?: () => string;
  /** For a control that has no field to show the error beside. */
  showsErrorToast?: boolean;
};

/** Runs an operation of the account service and words its result. */
export function useAccountMutation<Input = void>(
  mutationFn: (input: Input) => Promise<void>,
  { getSuccessText, showsErrorToast = false }: Options = {},
): AccountMutation<Input> {
  const { adapters, messages } = useServices();
  const { t } = useFormatter();

  function getErrorText(error: unknown): string {
    if (!isAxiosError(error)) return t('common.saveFailed');
    const connectionError = adapters.isOnline.getState() ? 'server' : 'offline';
    return t(ERROR_KEYS_BY_CODE.get(getErrorCode(error)) ?? `account.errors.${connectionError}`);
  }

  const { mutate, reset, isIdle, isPending, error } = useMutation({
    mutationFn,
    networkMode: 'always',
    gcTime: 0,
    onSuccess: () => {
      if (getSuccessText) messages.showToast({ text: getSuccessText(), tone: 'success' });
    },
    onError: (failure) => {
      if (showsErrorToast) messages.showToast({ text: getErrorText(failure), tone: 'error' });
    },
  });
  const errorText = error && getErrorText(error);
  return { mutate, reset, isIdle, isPending, errorCode: getErrorCode(error), errorText };
}

export function useSignInMutation(email: string): AccountMutation<string> {
  const { account } = useServices();
  const { t } = useFormatter();
  return useAccountMutation((code: string) => account.signIn(email, code), {
    getSuccessText: () => t('account.signIn.success', { email }),
  });
}
