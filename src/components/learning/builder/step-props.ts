import type { CourseContent } from '@domain/learning/course';

/** Changes a value as it is by then, which matters for a result that arrives late, such as an upload's. */
export type Change<T> = (edit: (value: T) => T) => void;

export interface StepProps {
  content: CourseContent;
  change: Change<CourseContent>;
}

export interface BlocksProps extends StepProps {
  /** The lesson or question that is folded open. */
  openId: string | undefined;
  onOpen: (id: string | undefined) => void;
}
