import { z } from 'zod';

export const databaseConfigSchema = z.object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) });

export const listenerConfigSchema = z.object({
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
});

export const serverConfigSchema = z.object({
  ...databaseConfigSchema.shape,
  ...listenerConfigSchema.shape,
  AUTH_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Returns the validated environment, or exits after printing one line for each invalid variable. */
export function readConfig<Config>(schema: z.ZodType<Config>): Config {
  const result = schema.safeParse(process.env);
  if (result.success) {
    return result.data;
  }
  for (const issue of result.error.issues) {
    console.error(`Environment variable ${issue.path.join('.')}: ${issue.message}. See .env.example.`);
  }
  process.exit(1);
}
