import { z } from 'zod';

import { idSchema, languageSchema } from '../../lib/field-schemas.js';

const emailSchema = z.string().trim().toLowerCase().max(254, { abort: true }).check(z.email());

export const codeRequestSchema = z
  .object({ email: emailSchema, language: languageSchema })
  .meta({ id: 'SignInCodeRequest' });

export const codeVerificationSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .overwrite((code) => code.replace(/[\s-]/g, ''))
      .regex(/^\d{6}$/, 'Must be six digits'),
  })
  .meta({ id: 'SignInCodeVerification' });

export const signInResultSchema = z
  .object({ token: z.string(), accountId: idSchema, email: z.string() })
  .meta({ id: 'SignInResult' });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type CodeVerification = z.infer<typeof codeVerificationSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
