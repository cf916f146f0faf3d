import type { ReactElement } from 'react';

import { SelectField } from '@/components/ui/SelectField';
import { useTranslator } from '@/hooks/useTranslator';
import type { StudentSummary } from '@/lib/coach/student-summaries';

const MAX_NAMED_RECIPIENT_COUNT = 2;

type Props = { recipients: readonly StudentSummary[]; isInvalid: boolean; onPress: () => void };

export function RecipientField({ recipients, isInvalid, onPress }: Props): ReactElement {
  const { t } = useTranslator();
  const count = recipients.length;
  const summary =
    count > MAX_NAMED_RECIPIENT_COUNT
      ? t('coach.recipients.count', { count })
      : recipients.map(({ displayName }) => displayName).join(', ');

  return (
    <SelectField
      label={t('common.tabs.students')}
      icon="people"
      valueText={count === 0 ? null : summary}
      placeholder={t('coach.recipients.title')}
      errorMessage={isInvalid ? t('coach.recipients.required') : undefined}
      onPress={onPress}
    />
  );
}
