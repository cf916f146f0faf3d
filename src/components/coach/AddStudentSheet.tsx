import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAddStudentForm } from '@/hooks/coach/useAddStudentForm';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslator } from '@/hooks/useTranslator';
import { INVITE_CODE_LENGTH } from '@/lib/coach/invite-code';
import { TEXT_STYLES } from '@/theme/typography';

type Props = { onClose: () => void };

export function AddStudentSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const { control, isPending, isUnreachable, pasteCode, submitCode } = useAddStudentForm(onClose);
  const isOffline = useIsOffline() || isUnreachable;

  return (
    <Sheet title={t('coach.link.title')} onClose={onClose}>
      {isOffline && <OfflineBanner onRetry={submitCode} />}
      <Text color="textSubdued">{t('coach.link.instruction')}</Text>
      <FormTextField
        control={control}
        name="code"
        label={t('coach.link.code')}
        placeholder={'•'.repeat(INVITE_CODE_LENGTH)}
        icon="key"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitCode}
        trailing={
          <IconButton
            icon="clipboard-outline"
            variant="plain"
            color="primary"
            label={t('auth.code.paste')}
            onPress={pasteCode}
          />
        }
        style={styles.code}
      />
      <Button label={t('common.add')} icon="person-add" isLoading={isPending} onPress={submitCode} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { ...TEXT_STYLES.heading, letterSpacing: 4, textAlign: 'center' },
});
