import { doc, updateDoc } from 'firebase/firestore';

import type { Locale } from '@domain/common/fields';
import { user, type NotifyArea } from '@domain/people/user';

import { db } from './firebase';
import { docSource } from './sources';

export const userSource = (userId: string) => docSource('users', userId, user);

export const saveLocale = (userId: string, locale: Locale) =>
  updateDoc(doc(db(), 'users', userId), { locale });

export const saveNotifyPref = (userId: string, area: NotifyArea, on: boolean) =>
  updateDoc(doc(db(), 'users', userId), { [`notifyPrefs.${area}`]: on });
