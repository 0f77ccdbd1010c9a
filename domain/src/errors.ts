import { z } from 'zod';

export const STATUS_CODE_BY_ERROR_CODE = {
  unauthenticated: 401,
  forbidden: 403,
  license_expired: 403,
  not_found: 404,
  version_conflict: 409,
  payload_too_large: 413,
  validation_failed: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof STATUS_CODE_BY_ERROR_CODE;

export const errorDetailSchema = z.object({
  code: z.enum(Object.keys(STATUS_CODE_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
});
export type ErrorDetail = z.output<typeof errorDetailSchema>;
