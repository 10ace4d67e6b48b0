import * as v from 'valibot';
import { defineText } from '../../schemas/fields.js';
import {
  defineRecord,
  organizationSchema,
  userSchema,
} from '../../schemas/records.js';

const MAX_PARAMETER_LENGTH = 1024;

const parameterSchema = v.pipe(
  defineText(MAX_PARAMETER_LENGTH),
  v.nonEmpty('must not be empty'),
);

export const authorizeQuerySchema = v.object({
  redirect_uri: parameterSchema,
  state: parameterSchema,
  code_challenge: v.pipe(
    v.string(),
    v.regex(/^[\w-]{43}$/, 'must be a SHA-256 hash in base64url'),
  ),
  code_challenge_method: v.optional(v.picklist(['S256'])),
});

export const callbackQuerySchema = v.object({
  state: parameterSchema,
  code: v.optional(v.string()),
  error: v.optional(v.string()),
});

export const createSessionSchema = v.object({
  code: parameterSchema,
  codeVerifier: parameterSchema,
});

export const refreshSessionSchema = v.object({ refreshToken: parameterSchema });

export const sessionSchema = defineRecord('Session', {
  user: userSchema,
  organization: organizationSchema,
  accessToken: v.string(),
  refreshToken: v.string(),
});
