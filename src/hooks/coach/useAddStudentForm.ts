import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { extractInviteCode, INVITE_CODE_LENGTH } from '@/lib/coach/invite-code';
import { isUnreachableError } from '@/services/api/api-errors';
import { getErrorMessageKey } from '@/services/api/error-messages';
import { redeemInviteCode } from '@/services/api/generated/sdk.gen';
import type { InviteCodeRedemption } from '@/services/api/generated/types.gen';
import { invalidateCoachQueries } from '@/services/coach/coach-requests';
import { LINKS_QUERY_KEY } from '@/services/links/link-queries';

const REFUSAL_KEYS = {
  invalid_invite_code: 'coach.link.errors.invalidCode',
  already_linked: 'coach.link.errors.alreadyLinked',
  too_many_coaches: 'coach.link.errors.tooManyCoaches',
  too_many_students: 'coach.link.errors.tooManyStudents',
  rate_limited: 'coach.link.errors.rateLimited',
} as const;

type AddStudentForm = {
  control: Control<{ code: string }>;
  isPending: boolean;
  isUnreachable: boolean;
  pasteCode: () => Promise<void>;
  submitCode: () => Promise<void>;
};

export function useAddStudentForm(onLinked: () => void): AddStudentForm {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const lengthMessage = t('coach.link.errors.length', { count: INVITE_CODE_LENGTH });
  const schema = z.object({ code: z.string().transform(extractInviteCode).pipe(z.string(lengthMessage)) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { code: '' } });
  const mutation = useMutation({
    mutationFn: (body: InviteCodeRedemption) => redeemInviteCode({ client: services.client, body }),
    onSuccess: ({ data: link }) => {
      showToast({ message: t('coach.link.added', { name: link.partnerName }) });
      onLinked();
    },
    onError: (error) => {
      if (!isUnreachableError(error)) form.setError('code', { message: t(getErrorMessageKey(error, REFUSAL_KEYS)) });
    },
    // A request whose response was lost may still have created the link.
    onSettled: () => {
      void services.queryClient.invalidateQueries({ queryKey: LINKS_QUERY_KEY });
      invalidateCoachQueries(services);
    },
  });

  async function pasteCode(): Promise<void> {
    const text = await getStringAsync();
    form.setValue('code', extractInviteCode(text) ?? text, { shouldValidate: true });
  }

  return {
    control: form.control,
    isPending: mutation.isPending,
    isUnreachable: isUnreachableError(mutation.error),
    pasteCode,
    submitCode: form.handleSubmit((values) => mutation.mutate(values)),
  };
}
