import type { z } from 'zod';

import { postRevision } from '../news/revision';
import type { Curve } from './curve';
import { outstandingOf, type Progress, type RegionProgress } from './progress';
import type { ReaderGroup } from './reader';

export const wordingFacts = postRevision.pick({
  revision: true,
  title: true,
  asksToConfirm: true,
  createdAt: true,
});
type WordingFacts = z.infer<typeof wordingFacts>;

/** How a required post stands now, or stood at a past moment. */
export interface ReadReport extends Progress {
  postId: string;
  title: string;
  /** The past moment that was asked for; null for now. */
  asOf: number | null;
  /** The moment that it describes. */
  at: number;
  /** Whether the post had been archived by then, which froze the figures. */
  archived: boolean;
  confirmBy: number | null;
  /** Whether those outstanding are past that date. */
  overdue: boolean;
  /** People in the audience who have not accepted their invite. Known only for now. */
  invited: number;
  regions: RegionProgress[];
  curve: Curve;
  /** The wordings up to that moment, oldest first; none if the post was not published yet. */
  wordings: WordingFacts[];
}

/** Whether confirmations can still arrive, and reminders be sent. */
export const isLive = ({ asOf, archived }: Pick<ReadReport, 'asOf' | 'archived'>) =>
  asOf === null && !archived;

export const placesOf = ({ regions }: ReadReport) => regions.flatMap(({ places }) => places);

export const progressAt = (report: ReadReport, placeId: string): Progress =>
  placesOf(report).find(({ id }) => id === placeId) ?? { asked: 0, confirmed: 0 };

/** How many people a list holds. The invited are not counted by place. */
export function groupSize(report: ReadReport, group: ReaderGroup, placeId?: string): number | undefined {
  if (group === 'invited') return placeId ? undefined : report.invited;
  const progress = placeId ? progressAt(report, placeId) : report;
  return group === 'confirmed' ? progress.confirmed : outstandingOf(progress);
}
