import { Timestamp, type Query } from 'firebase-admin/firestore';

import { DAY, type Locale } from '@domain/common/fields';
import { MB } from '@domain/files/scope';
import type { User } from '@domain/people/user';

import { spend } from '../core/allowance';
import { audit } from '../core/audit';
import type { Context } from '../core/context';
import { pagesOf, parseDocs } from '../core/documents';
import { fileRecord, isStored, uploadsOf } from '../files/records';
import { storeFile, streamFile } from '../files/store';
import { zipped, type ZipEntry } from './zip';

const EXPORTS = { name: 'exportOwnData', most: 5, per: DAY };

/** The app holds the zip in memory to save it. */
export const FILES_MAX_MB = 250;

const wordings: Record<Locale, { fileName: string; about: string; leftOut: string }> = {
  en: {
    fileName: 'branchline-my-data.zip',
    about:
      'Your data from Branchline\n\nrecords/  What is stored about you and what you wrote, as JSON. Times are in UTC.\nfiles/    Your photo and attachments. A record names one as /files/<folder>.',
    leftOut: `A download holds at most ${FILES_MAX_MB} MB of files. These did not fit; save them where you attached them:`,
  },
  de: {
    fileName: 'branchline-meine-daten.zip',
    about:
      'Ihre Daten aus Branchline\n\nrecords/  Was über Sie gespeichert ist und was Sie geschrieben haben, als JSON. Zeiten in UTC.\nfiles/    Ihr Foto und Ihre Anhänge. Ein Eintrag nennt sie als /files/<Ordner>.',
    leftOut: `Ein Download fasst höchstens ${FILES_MAX_MB} MB an Dateien. Diese fehlen; speichern Sie sie dort, wo Sie sie angehängt haben:`,
  },
};

const withDates = (_: string, value: unknown) =>
  value instanceof Timestamp ? value.toDate().toISOString() : value;

async function* asJson(query: Query): AsyncIterable<string> {
  let separator = '';
  yield '[';
  for await (const docs of pagesOf(query)) {
    if (docs.length === 0) break;
    yield (
      separator + docs.map((doc) => `\n${JSON.stringify({ id: doc.id, ...doc.data() }, withDates, 2)}`).join()
    );
    separator = ',';
  }
  yield '\n]\n';
}

async function* entriesOf(ctx: Context, { id, locale }: User): AsyncIterable<ZipEntry> {
  for (const [section, query] of ctx.areas.flatMap((area) =>
    Object.entries(area.ownRecords?.(ctx, id) ?? {}),
  )) {
    yield { name: `records/${section}.json`, content: asJson(query), compress: true };
  }

  let room = FILES_MAX_MB * MB;
  const leftOut: string[] = [];
  for await (const docs of pagesOf(uploadsOf(ctx, id))) {
    for (const file of parseDocs(fileRecord, docs).filter(isStored)) {
      // An import or a report is about other people, and a course's video is the franchise's.
      if (file.scope.kind === 'temporary' || file.scope.kind === 'course') continue;
      const name = `files/${file.id}/${file.info.name.replace(/^\.+$/, 'file')}`;
      if (file.info.size > room) leftOut.push(name);
      else {
        room -= file.info.size;
        yield { name, content: streamFile(ctx, file) };
      }
    }
  }
  const wording = wordings[locale];
  const readme = [wording.about, ...(leftOut.length > 0 ? ['', wording.leftOut, ...leftOut] : []), ''];
  yield { name: 'README.txt', content: [readme.join('\n')], compress: true };
}

/** Stores the zip as a temporary file, which opens for this person alone and is downloaded in parts. */
export async function exportOwnData(ctx: Context, person: User): Promise<{ url: string }> {
  await spend(ctx, EXPORTS, person.id);
  const { url } = await storeFile(
    ctx,
    {
      scope: { kind: 'temporary', id: person.id },
      name: wordings[person.locale].fileName,
      uploaderId: person.id,
    },
    zipped(entriesOf(ctx, person)),
  );
  const batch = ctx.db.batch();
  audit(ctx, batch, { action: 'exportedOwnData', actorId: person.id });
  await batch.commit();
  return { url };
}
