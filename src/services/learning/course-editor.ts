import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStore } from 'zustand';

import { courseContent, isTooLarge, type CourseContent, type CourseDraft } from '@domain/learning/course';
import { BLANK_COURSE } from '@domain/learning/editing';
import { Refusal } from '@domain/refusal';

import { deleteCourseDraft, saveCourseDraft } from '@/api-client/learning';
import { backoff } from '@/lib/backoff';

import { requireOnline } from '../connection';
import { drafts } from '../drafts';
import { onTeardown } from '../teardown';

const SAVE_AFTER = 1000;
const REVISIONS_KEPT = 50;

const unsaved = z.object({ content: courseContent, buildsOn: z.array(z.string()) });

interface EditorState extends z.infer<typeof unsaved> {
  /** Whether the server lacks some of the content. */
  dirty: boolean;
  /** Whether the device could not store it either. */
  atRisk: boolean;
  error: unknown;
}

/**
 * A course while it is edited. Every change goes to the device at once and to the server after a pause. `buildsOn`
 * lists the revisions that the content includes, also those whose acknowledgement may have been lost, so a save
 * overwrites nothing but this editor's own work.
 */
function createEditor(courseId: string, ownerId: string, kept: z.infer<typeof unsaved> | undefined) {
  const store = createStore<EditorState>(() => ({
    ...(kept ?? { content: BLANK_COURSE, buildsOn: [] }),
    dirty: !!kept,
    atRisk: false,
    error: null,
  }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let queue: Promise<unknown> = Promise.resolve();
  let failures = 0;
  let closed = false;
  /** The name under which the present content is saved. Trying again uses the same one. */
  let revision = randomUUID();

  function keep(): Promise<void> {
    const { content, buildsOn } = store.getState();
    return drafts.write(draftName(courseId), { content, buildsOn }).then(
      () => store.setState({ atRisk: false }),
      () => store.setState({ atRisk: true }),
    );
  }

  function settle(state: Partial<EditorState> = {}) {
    clearTimeout(timer);
    store.setState({ ...state, dirty: false, atRisk: false, error: null });
    drafts.remove([draftName(courseId)]).catch(console.warn);
  }

  async function send(): Promise<void> {
    const { content, dirty } = store.getState();
    if (!dirty || closed) return;
    requireOnline();
    if (isTooLarge(content)) throw new Refusal('learning.refusals.tooLarge');
    const saving = { ownerId, revision, buildsOn: [...new Set([...store.getState().buildsOn, revision])] };
    store.setState({ buildsOn: saving.buildsOn });
    await keep();
    await saveCourseDraft(courseId, content, saving);
    failures = 0;
    const earlier = saving.buildsOn.filter((other) => other !== saving.revision);
    store.setState({ buildsOn: [...earlier.slice(-REVISIONS_KEPT), saving.revision], error: null });
    if (store.getState().content === content) settle();
  }

  /** Saves now, and resolves to the revision that the server holds. */
  async function save(): Promise<string | undefined> {
    const saved = queue.then(send);
    queue = saved.catch((error: unknown) => {
      store.setState({ error });
      if (!(error instanceof Refusal)) saveAfter(backoff(++failures));
    });
    await saved;
    return store.getState().buildsOn.at(-1);
  }

  function saveAfter(delay: number) {
    clearTimeout(timer);
    // The state shows a failure.
    timer = setTimeout(() => save().catch(() => undefined), delay);
  }

  const takeStored = (stored: CourseDraft) =>
    settle({ content: courseContent.parse(stored), buildsOn: [stored.revision] });

  return {
    store,
    save,
    saveSoon: () => saveAfter(0),
    takeStored,

    change(edit: (content: CourseContent) => CourseContent) {
      if (closed) return;
      revision = randomUUID();
      store.setState(({ content }) => ({ content: edit(content), dirty: true }));
      void keep();
      saveAfter(SAVE_AFTER);
    },

    /** Takes in what another window saved, unless there is typing here that it would replace. */
    follow(stored: CourseDraft) {
      const { dirty, buildsOn } = store.getState();
      if (!dirty && !buildsOn.includes(stored.revision)) takeStored(stored);
    },

    overwrite(stored: CourseDraft) {
      store.setState(({ buildsOn }) => ({ buildsOn: [...buildsOn, stored.revision] }));
      return save();
    },

    /** Deletes the course once no save is under way, which would bring it back. */
    async remove() {
      clearTimeout(timer);
      await queue;
      clearTimeout(timer);
      requireOnline();
      await deleteCourseDraft(courseId);
      settle({ content: BLANK_COURSE, buildsOn: [] });
    },

    close() {
      closed = true;
      clearTimeout(timer);
    },
  };
}

export type CourseEditor = ReturnType<typeof createEditor>;

const draftName = (courseId: string) => `course/${courseId}`;

const unsavedCourseIds = () => drafts.names(draftName('')).map((name) => name.slice(draftName('').length));

/** How many courses have typing that is on this device only. */
export const countUnsavedCourses = () => unsavedCourseIds().length;

const editors = new Map<string, CourseEditor>();

/** A course has one editor, which outlives the builder's screen so that the last changes are still saved. */
export async function openCourseEditor(courseId: string, ownerId: string): Promise<CourseEditor> {
  const kept = await drafts.read(draftName(courseId), unsaved);
  const editor = editors.get(courseId) ?? createEditor(courseId, ownerId, kept);
  editors.set(courseId, editor);
  return editor;
}

/** Saves what is on this device only. Until then a new course is in no list, so nobody could open it to save it. */
export async function saveUnsavedCourses(ownerId: string): Promise<void> {
  for (const courseId of unsavedCourseIds()) (await openCourseEditor(courseId, ownerId)).saveSoon();
}

onTeardown(() => {
  editors.forEach((editor) => editor.close());
  editors.clear();
});
