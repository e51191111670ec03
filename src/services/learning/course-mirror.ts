import { chunked } from '@domain/common/lists';
import type { CourseOutline } from '@domain/learning/catalogue';
import { versionId, type Course } from '@domain/learning/course';

import { COURSE_VERSIONS, courseVersionSource } from '@/api-client/learning';

import { accountStorage } from '../account-storage';
import { requireOnline } from '../connection';
import { mirror } from '../mirror';

const AT_ONCE = 6;

const courseIdOf = (id: string) => id.slice(0, id.lastIndexOf('_'));
const held = () => mirror.heldIds(COURSE_VERSIONS);
const forget = (ids: string[]) =>
  Promise.all(ids.map((id) => mirror.writeDoc(courseVersionSource(id), null)));

async function download({ id, version }: CourseOutline): Promise<Course | null> {
  requireOnline();
  const account = accountStorage.current();
  const source = courseVersionSource(versionId(id, version));
  const course = await source.read();
  if (!course || account !== accountStorage.current()) return null;
  const older = held().filter((other) => other !== source.id && courseIdOf(other) === id);
  // A full device loses the offline copy, not the course.
  await mirror
    .writeDoc(source, course)
    .then(() => forget(older))
    .catch(console.warn);
  return course;
}

/** A published course from the device, or else from the server. Without a connection, the version before serves. */
export async function loadCourse(outline: CourseOutline): Promise<Course | null> {
  const ids = held().filter((id) => courseIdOf(id) === outline.id);
  const copies = await Promise.all(ids.map((id) => mirror.readDoc(courseVersionSource(id))));
  return (
    copies.find((copy) => copy?.version === outline.version) ??
    download(outline).catch((error: unknown) => copies.find(Boolean) ?? Promise.reject(error))
  );
}

/** Makes the device hold what the catalogue lists: it drops the rest, and fetches only the versions that it lacks. */
export async function mirrorCourses(outlines: CourseOutline[], signal: AbortSignal): Promise<void> {
  const listed = new Set(outlines.map(({ id }) => id));
  await forget(held().filter((id) => !listed.has(courseIdOf(id))));
  const present = new Set(held());
  const lacking = outlines.filter(({ id, version }) => !present.has(versionId(id, version)));
  for (const some of chunked(lacking, AT_ONCE)) {
    if (!signal.aborted) await Promise.all(some.map(download));
  }
}
