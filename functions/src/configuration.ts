import { z } from 'zod';

const limitSchema = z.coerce.number().int().positive();

const configurationSchema = z.object({
  CHAIKHA_SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  CHAIKHA_HASH_KEY: z.string().min(32),
  CHAIKHA_MAIL_FROM: z.email(),
  CHAIKHA_DAILY_CODES_PER_ADDRESS_AND_IP: limitSchema,
  CHAIKHA_DAILY_CODES_PER_ADDRESS: limitSchema,
  CHAIKHA_DAILY_CODES_PER_IP: limitSchema,
});

/** Throws an error that names each missing or invalid variable, and never its value. */
export function readConfiguration() {
  const result = configurationSchema.safeParse(process.env);
  if (!result.success) throw new Error(`Missing or invalid environment variables:\n${z.prettifyError(result.error)}`);
  return result.data;
}
