import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { en } from '../i18n/locales/en';
import { toApiError, type ErrorBody } from '../store/api';

/** `t` accepts only keys that exist, so a server code that has no translation fails the type check. */
type TranslatedErrorCode = ErrorBody['error_code'] | keyof typeof en.errors;

function isTranslatedErrorCode(errorCode: string): errorCode is TranslatedErrorCode {
  return errorCode in en.errors;
}

/** Returns a function that words a rejected request, or a bare `error_code`, for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    (error) => {
      const errorCode = typeof error === 'string' ? error : toApiError(error).error_code;
      // A newer server can send a code that this build does not have.
      return t(isTranslatedErrorCode(errorCode) ? errorCode : 'unknown_error');
    },
    [t],
  );
}
