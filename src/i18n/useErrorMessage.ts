import { useTranslation } from 'react-i18next';

import { convertToAppError } from '@/api';

/** Returns the function that turns any error into a sentence for the resident. */
export function useErrorMessage() {
  const { t } = useTranslation();
  return (error: unknown): string => t(`errors.${convertToAppError(error).reason}`);
}
