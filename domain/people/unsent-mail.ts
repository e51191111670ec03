import { z } from 'zod';

import type { QueuedMail } from '../notifications/mail';

export const UNSENT_SHOWN = 100;

export const mailId = z.string().regex(/^[A-Za-z0-9][\w.-]{0,399}$/);

/** What an admin may see of a mail that could not be sent. */
export type UnsentMail = Omit<QueuedMail, 'params'>;
