import { COURSE_STATES, type CourseState } from './standing';

export type StateCounts = Record<CourseState, number>;

export interface MissedQuestion {
  id: string;
  text: string;
  missed: number;
  asked: number;
}

export interface CourseSummary {
  title: string;
  hasTest: boolean;
  counts: StateCounts;
}

export interface LocationRow {
  /** `NO_PLACE` for the people who have none. */
  id: string;
  name: string;
  counts: StateCounts;
}

export interface LearnerRow {
  id: string;
  name: string;
  locationId: string | null;
  state: CourseState;
  lessonsDone: number;
  lessons: number;
  bestScore: number | null;
  attempts: number;
  lastAttemptAt: number | null;
}

export interface ReportPage<Row, Cursor> {
  rows: Row[];
  /** Where the next page starts; null after the last. */
  next: Cursor | null;
}

export const headCount = (counts: StateCounts) =>
  Object.values(counts).reduce((sum, count) => sum + count, 0);

export const finishedCount = (counts: StateCounts) => counts.complete + counts.passed;

/** The states that a course's report speaks of. Without a test, only those who passed an earlier one have passed. */
export const statesOf = ({ hasTest, counts }: CourseSummary) =>
  COURSE_STATES.filter((state) => state !== 'passed' || hasTest || counts.passed > 0);

/** How often an open report is counted again, in milliseconds. */
export const REPORT_REFRESH = 30_000;
