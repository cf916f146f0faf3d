import type { ReactElement } from 'react';

import { FieldError } from '@/components/ui/FieldError';
import { useTranslator } from '@/hooks/useTranslator';
import type { StringKey } from '@/i18n/translate';
import { getErrorMessageKey } from '@/services/api/error-messages';

type Props = { hasInvalidFields: boolean; requestError: Error | null; notFoundKey: StringKey };

/** Goes above the submit button, where a field's own error may be scrolled out of view. */
export function TaskSubmitError({ hasInvalidFields, requestError, notFoundKey }: Props): ReactElement | null {
  const { t } = useTranslator();
  if (hasInvalidFields) return <FieldError message={t('coach.assign.invalidFields')} />;
  return requestError && <FieldError message={t(getErrorMessageKey(requestError, { not_found: notFoundKey }))} />;
}
