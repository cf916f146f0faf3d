import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useUnlinkDialog } from '@/hooks/links/useUnlinkDialog';
import { useTranslator } from '@/hooks/useTranslator';
import type { StudentOverview } from '@/services/api/generated/types.gen';

type Props = { student: StudentOverview };

export function UnlinkStudentButton({ student: { id, linkId, displayName } }: Props): ReactElement {
  const { t } = useTranslator();
  const confirmUnlink = useUnlinkDialog(() => router.dismissTo('/coach/students'));

  return (
    <IconButton
      icon="person-remove-outline"
      label={t('links.unlink.label', { name: displayName })}
      onPress={() => confirmUnlink({ id: linkId, partnerId: id, partnerName: displayName })}
    />
  );
}
