import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useRequestCode } from '@/hooks/auth/useRequestCode';
import { useResendCooldown } from '@/hooks/auth/useResendCooldown';
import { useVerifyCode } from '@/hooks/auth/useVerifyCode';
import { useOverlays } from '@/hooks/useOverlays';
import { useTranslator } from '@/hooks/useTranslator';
import { applyCodeInput } from '@/lib/auth/code-input';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '@/lib/parse-input';
import { getErrorCode } from '@/services/api/api-errors';

import { CodeInput } from './CodeInput';
import { SignInErrorBanner } from './SignInErrorBanner';

type Props = { email: string };

export function CodeForm({ email }: Props): ReactElement {
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const { remainingSeconds, restartCooldown } = useResendCooldown();
  const verification = useVerifyCode(email);
  const codeRequest = useRequestCode();
  const [code, setCode] = useState('');
  const isCodeInvalid = getErrorCode(verification.error) === 'invalid_code';

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verification.mutate(nextCode);
  }

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess: () => {
        changeCode('');
        restartCooldown();
        showToast({ message: t('auth.code.resent') });
      },
    });
  }

  return (
    <Card>
      {!isCodeInvalid && <SignInErrorBanner error={verification.error} onRetry={() => verification.mutate(code)} />}
      <SignInErrorBanner error={codeRequest.error} onRetry={resendCode} />
      <CodeInput
        code={code}
        isInvalid={isCodeInvalid}
        onChangeText={(text) => changeCode(applyCodeInput(code, text))}
      />
      {isCodeInvalid && <FieldError message={t('auth.code.invalid')} />}
      <Button
        label={t('auth.code.submit')}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      <Row style={styles.links}>
        <Button
          label={t('auth.code.paste')}
          icon="clipboard-outline"
          variant="link"
          isCompact
          onPress={async () => changeCode(extractSignInCode(await getStringAsync()) || code)}
        />
        {remainingSeconds > 0 ? (
          <Text variant="caption" color="textSubdued">
            {t('auth.code.resendIn', { count: remainingSeconds })}
          </Text>
        ) : (
          <Button
            label={t('auth.code.resend')}
            variant="link"
            isCompact
            isLoading={codeRequest.isPending}
            onPress={resendCode}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
