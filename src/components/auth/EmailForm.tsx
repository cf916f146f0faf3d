import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { useRequestCode } from '@/hooks/auth/useRequestCode';
import { useTranslator } from '@/hooks/useTranslator';
import { normalizeEmail } from '@/lib/parse-input';
import { zSignInCodeRequest } from '@/services/api/generated/zod.gen';

import { SignInErrorBanner } from './SignInErrorBanner';

function isValidEmail(email: string): boolean {
  return zSignInCodeRequest.shape.email.safeParse(email).success;
}

export function EmailForm(): ReactElement {
  const { t } = useTranslator();
  const codeRequest = useRequestCode();
  const schema = z.object({
    email: z.string().transform(normalizeEmail).refine(isValidEmail, t('auth.email.invalid')),
  });
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: { email: '' } });

  const submitForm = handleSubmit(({ email }) =>
    codeRequest.mutate(email, { onSuccess: () => router.navigate({ pathname: '/auth/code', params: { email } }) }),
  );

  return (
    <Card>
      <Text variant="section" role="heading">
        {t('auth.email.title')}
      </Text>
      <SignInErrorBanner error={codeRequest.error} onRetry={submitForm} />
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email.label')}
        isLabelHidden
        placeholder={t('auth.email.label')}
        icon="mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('auth.email.submit')} isLoading={codeRequest.isPending} onPress={submitForm} />
      <Text variant="caption" color="textSubdued" isCentered>
        {t('auth.email.hint')}
      </Text>
    </Card>
  );
}
