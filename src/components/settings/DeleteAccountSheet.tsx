import { useState, type ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Checkmark } from '@/components/ui/Checkmark';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAccountDeletion } from '@/hooks/settings/useAccountDeletion';
import { useAccountEmail } from '@/hooks/settings/useAccountEmail';
import { useProfile } from '@/hooks/useProfile';
import { useTranslator } from '@/hooks/useTranslator';
import { getErrorMessageKey } from '@/services/api/error-messages';

type Props = { onClose: () => void };

export function DeleteAccountSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const { role, displayName } = useProfile();
  const email = useAccountEmail();
  const deletion = useAccountDeletion();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  return (
    <Sheet title={t('settings.deletion.heading')} onClose={onClose}>
      <ListRow title={displayName} subtitle={email} leading={<Avatar name={displayName} isCurrentUser />} />
      <Text color="textSubdued">{t(`settings.deletion.consequences.${role}`)}</Text>
      <ListRow
        role="checkbox"
        aria-checked={isAcknowledged}
        title={t('settings.deletion.acknowledgement')}
        leading={<Checkmark isChecked={isAcknowledged} />}
        trailing={null}
        onPress={() => setIsAcknowledged(!isAcknowledged)}
      />
      {deletion.error && <Banner icon="alert-circle" color="danger" message={t(getErrorMessageKey(deletion.error))} />}
      <Button
        label={t('settings.deletion.confirm')}
        icon="trash"
        variant="danger"
        isDisabled={!isAcknowledged}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
    </Sheet>
  );
}
