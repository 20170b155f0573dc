import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';

/** Words a refused file, with the row at which reading stopped where the server names one. */
export function useFileErrorMessage(): (errorCode: string, rowNumber: number | null) => string {
  const { t } = useTranslation('imports');
  const getErrorMessage = useErrorMessage();
  return (errorCode, rowNumber) =>
    rowNumber ? t('fileErrorAtRow', { message: getErrorMessage(errorCode), rowNumber }) : getErrorMessage(errorCode);
}
