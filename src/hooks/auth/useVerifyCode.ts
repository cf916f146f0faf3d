import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { verifySignInCode } from '@/services/api/generated/sdk.gen';

/** Signs in with the code passed to `mutate`. The route guards then leave the sign-in screens. */
export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const { client, account } = useServices();
  return useMutation({
    mutationFn: async (code: string) => {
      const { data } = await verifySignInCode({ client, body: { email, code } });
      await account.openSession(data);
    },
  });
}
