import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Checkmark } from '@/components/ui/Checkmark';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useAccountEmail } from '@/hooks/settings/useAccountEmail';
import type { NameForm } from '@/hooks/setup/useNameForm';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import type { Role } from '@/lib/records';
import { zProfile } from '@/services/api/generated/zod.gen';
import { SPACE } from '@/theme/metrics';

import { ChoiceCard } from './ChoiceCard';
import { NameField } from './NameField';
import { RoleSummary } from './RoleSummary';

type Props = { nameForm: NameForm; role: Role; onRoleChange: (role: Role) => void };

export function IdentityStep({ nameForm, role, onRoleChange }: Props): ReactElement {
  const { t } = useTranslator();
  const email = useAccountEmail();
  return (
    <>
      <Card>
        <NameField form={nameForm} />
      </Card>
      <SectionTitle title={t('setup.identity.roleQuestion')} />
      <View role="radiogroup" aria-label={t('setup.identity.roleQuestion')} style={styles.roles}>
        {zProfile.shape.role.options.map((option) => (
          <ChoiceCard
            key={option}
            label={joinDetails([t(`setup.roles.${option}.name`), t(`setup.roles.${option}.description`)])}
            isSelected={option === role}
            onSelect={() => onRoleChange(option)}
          >
            <RoleSummary role={option} trailing={<Checkmark shape="circle" isChecked={option === role} />} />
          </ChoiceCard>
        ))}
      </View>
      <Text variant="caption" color="textSubdued" isCentered>
        {t('setup.identity.signedInAs', { email })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  roles: { gap: SPACE.md },
});
