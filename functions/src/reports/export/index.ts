import { CSV_TYPE, toCsv } from '@domain/common/csv';
import { words as wordsOf } from '@domain/common/text';
import { postRevision, revisionId } from '@domain/news/revision';
import type { User } from '@domain/people/user';
import type { ExportOrder } from '@domain/reports/commands';
import { figuresOf } from '@domain/reports/figures';
import type { Reader } from '@domain/reports/reader';
import { isLive, type ReadReport } from '@domain/reports/report';
import { Refusal } from '@domain/refusal';

import { audit } from '../../core/audit';
import type { Context } from '../../core/context';
import { readMany } from '../../core/documents';
import { invitedReaders, withNames } from '../readers';
import { allReaders, locationsWith, pastOrNull, reportedPost } from '../records';
import { describePost } from '../report';
import { embedImages } from './images';
import { printablePage } from './page';
import { exportStyle, peopleTable, type ExportStyle } from './table';
import { printedWording } from './wordings';

/** Leaves room in a function's response for the JSON around the file. */
const MEGABYTES_MAX = 9;
const TITLE_WORDS = 6;

function spreadsheet(style: ExportStyle, report: ReadReport, readers: Reader[]) {
  // On every row, so that a filtered or merged sheet still says which moment it shows.
  const moment = [style.time(report.at), style.timeZone];
  const rows = peopleTable(style, report, readers).map((row, index) => [
    ...row,
    ...(index === 0 ? [style.words.asOf, style.words.timeZone] : moment),
  ]);
  return { ending: 'csv', type: CSV_TYPE, content: toCsv(rows, style.locale) };
}

async function page(ctx: Context, style: ExportStyle, report: ReadReport, readers: Reader[], caller: User) {
  const ids = report.wordings.map(({ revision }) => revisionId(report.postId, revision));
  const wordings = await readMany(ctx.db, 'newsRevisions', postRevision, ids);
  const images = await embedImages(ctx, wordings, caller);
  const printed = wordings.map((wording) => printedWording(style, wording, images));
  return {
    ending: 'html',
    type: 'text/html',
    content: printablePage(style, report, readers, printed, ctx.now()),
  };
}

export async function exportReport(ctx: Context, order: ExportOrder, caller: User) {
  const post = await reportedPost(ctx, order.postId);
  const asOf = pastOrNull(ctx, order.asOf);
  const asked = await withNames(ctx, await allReaders(ctx, post.id, asOf));
  // The figures come from the very rows that are listed, so the two agree while people go on confirming.
  const report = await describePost(ctx, post, asOf, (askedAt) => figuresOf(asked, askedAt));
  const readers = [...asked, ...(isLive(report) ? await invitedReaders(ctx, post) : [])];

  const placeIds = readers.map(({ placeId }) => placeId);
  const style = exportStyle(order, await locationsWith(ctx, placeIds));
  const { ending, type, content } =
    order.format === 'csv'
      ? spreadsheet(style, report, readers)
      : await page(ctx, style, report, readers, caller);
  if (Buffer.byteLength(content) > MEGABYTES_MAX * 1e6)
    throw new Refusal('reports.refusals.tooLarge', { megabytes: MEGABYTES_MAX });

  const batch = ctx.db.batch();
  audit(ctx, batch, { action: 'exportedReadReport', actorId: caller.id, detail: post.title });
  await batch.commit();

  const stem = [
    ...wordsOf(`${style.words.report} ${report.title}`).slice(0, TITLE_WORDS),
    style.time(report.at).slice(0, 10),
  ];
  return { name: `${stem.join('-')}.${ending}`, type, content };
}
