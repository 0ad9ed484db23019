import { useTranslation } from '@/shared/i18n';

import { findNameError, MAX_NAME_LENGTH } from '../model/poi';

/** A blank name is reported only once the form `isSubmitted`; one that is too long, at once. */
export function useNameErrorMessage(name: string, isSubmitted: boolean): string | undefined {
  const { t } = useTranslation('places');
  const error = findNameError(name);
  if (error === undefined || (error === 'empty' && !isSubmitted)) return undefined;
  return t(`nameErrors.${error}`, { maxLength: MAX_NAME_LENGTH });
}
