import { useWaiting } from '@/hooks/outbox/use-waiting';
import { progressKind } from '@/services/learning/outbox-kinds';

import { SendStatus } from '../outbox/send-status';

/** A clock while some of a course's progress is on this device only. */
export function UnsentProgress({ courseId }: { courseId: string }) {
  const waiting = useWaiting(progressKind).filter(({ payload }) => payload.lesson.courseId === courseId);
  const item = waiting.find(({ failure }) => failure) ?? waiting[0];
  return item && <SendStatus item={item} />;
}
