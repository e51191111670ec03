import { z } from 'zod';

import { emailAddress } from '../people/user';

export const PASSWORD_MIN = 10;
export const INVITE_DAYS = 14;

export const credentials = z.object({ email: emailAddress, password: z.string().min(1) });
export const newPassword = z.object({ password: z.string().min(PASSWORD_MIN).max(200) });
export const passwordChange = newPassword.extend({ current: credentials.shape.password });
