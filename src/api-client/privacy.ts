import { doc, orderBy, serverTimestamp, setDoc, where } from 'firebase/firestore';

import { deletionRequest, type DeletionRequest } from '@domain/privacy/deletion';

import { db } from './firebase';
import { listSource } from './sources';

const requestsWhere = (field: 'userId' | 'status', value: string, limit: number) =>
  listSource({
    path: 'deletionRequests',
    key: [field, value],
    schema: deletionRequest,
    constraints: [where(field, '==', value), orderBy('createdAt', 'desc')],
    limit,
  });

export const latestRequestSource = (userId: string) => requestsWhere('userId', userId, 1);

export const requestsSource = (status: DeletionRequest['status'], limit: number) =>
  requestsWhere('status', status, limit);

export const createRequest = (userId: string) =>
  setDoc(doc(db(), 'deletionRequests', userId), { userId, status: 'pending', createdAt: serverTimestamp() });
