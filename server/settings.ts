import * as z from 'zod';
import {secureUrlSchema} from './vendors/secureUrl';

const requiredTextSchema = z.string('is required').regex(/\S/, 'is required');

function createCountSchema(defaultValue: number): z.ZodType<number> {
  return z.coerce.number().int().positive().default(defaultValue);
}

export const dataSettingsSchema = z.object({DATA_DIR: requiredTextSchema});

export const serverSettingsSchema = dataSettingsSchema.extend({
  PORT: requiredTextSchema.transform(Number).pipe(z.int().min(0).max(65535)),
  HOST: requiredTextSchema.default('127.0.0.1'),
  PUBLIC_URL: secureUrlSchema
    .refine(url => new URL(url).pathname === '/', 'must not have a path')
    .transform(url => new URL(url).origin),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  TOKEN_SECRET: z
    .string('is required')
    .min(32, 'must have at least 32 characters'),
  SMS_URL: secureUrlSchema,
  SMS_KEY: requiredTextSchema,
  GATEWAY_URL: secureUrlSchema,
  GATEWAY_KEY: requiredTextSchema,
  GATEWAY_WEBHOOK_SECRET: requiredTextSchema,
  SUPPORT_EMAIL: z.email().optional(),
  REQUESTS_PER_USER_PER_MINUTE: createCountSchema(1200),
  REQUESTS_PER_ADDRESS_PER_MINUTE: createCountSchema(6000),
  OTPS_PER_ADDRESS_PER_HOUR: createCountSchema(1000),
  OTPS_PER_HOUR: createCountSchema(5000),
});
export type ServerSettings = z.output<typeof serverSettingsSchema>;

/** Throws an error that names every missing or unsafe setting. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(
      result.error.issues
        .map(
          issue => `Invalid setting ${issue.path.join('.')}: ${issue.message}`,
        )
        .join('\n'),
    );
  }
  return result.data;
}
