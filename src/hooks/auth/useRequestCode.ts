import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { requestSignInCode } from '@/services/api/generated/sdk.gen';

/** Emails a sign-in code, in the app's language, to the address passed to `mutate`. */
export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  const { client } = useServices();
  const { language } = useTranslator();
  return useMutation({ mutationFn: (email: string) => requestSignInCode({ client, body: { email, language } }) });
}
