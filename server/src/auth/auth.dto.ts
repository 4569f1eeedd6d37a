import { z } from 'zod';
import { textSchema } from '../common/schemas.js';
import { userSchema } from '../users/users.dto.js';

const MAX_CREDENTIAL_LENGTH = 8192;

export const googleSignInRequestSchema = z
  .object({
    idToken: textSchema.min(1).max(MAX_CREDENTIAL_LENGTH),
    serverAuthCode: textSchema.max(MAX_CREDENTIAL_LENGTH).nullish(),
  })
  .meta({ id: 'GoogleSignInRequest' });

export type GoogleSignInRequest = z.infer<typeof googleSignInRequestSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type SessionDto = z.infer<typeof sessionSchema>;
