import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { z } from 'zod';

import { id } from '@domain/common/fields';
import { draftContent } from '@domain/news/content';
import { EMPTY_FORM, formOf, postForm, type PostForm } from '@domain/news/form';
import type { Post } from '@domain/news/post';

import { useKeptDraft, type KeptDraft } from '../ui/use-kept-draft';
import { useSchemaForm } from '../ui/use-schema-form';

export type PostControl = Control<PostForm, unknown, PostForm>;

export const STEPS = [
  { name: 'content', fields: ['title', 'body', 'imageUrls'] },
  { name: 'audience', fields: ['audience', 'confirmBy', 'publishAt'] },
  { name: 'preview', fields: ['askAgain'] },
] as const;

/** What is typed is kept even while it breaks a limit. The id is kept because uploaded images belong to it. */
const unsavedPost = z.object({
  postId: id,
  /** The revision that the editor started from. */
  revision: z.number(),
  values: draftContent.extend({ title: z.string(), body: z.string(), askAgain: z.boolean().nullable() }),
});
export type UnsavedPost = KeptDraft<z.infer<typeof unsavedPost>>;

export const useUnsavedPost = (postId = 'new') => useKeptDraft(`post/${postId}`, unsavedPost);

/** The three-step form for a post, or with null for a new one. */
export function usePostForm(post: Post | null, { restored, keep, forget }: UnsavedPost) {
  const [start, setStart] = useState(() => ({
    postId: post?.id ?? restored?.postId ?? randomUUID(),
    revision: restored?.revision ?? post?.revision ?? 0,
    restored: !!restored,
  }));
  const saved = post ? formOf(post) : EMPTY_FORM;
  const form = useSchemaForm(postForm, restored?.values ?? saved);
  const [step, setStep] = useState(0);

  const { subscribe, getFieldState, trigger } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, name }) {
          const field = name as FieldPath<PostForm> | undefined;
          if (!field) return;
          keep({ postId: start.postId, revision: start.revision, values });
          if (getFieldState(field).invalid) void trigger(field);
        },
      }),
    [subscribe, getFieldState, trigger, keep, start],
  );

  /** Checks the steps up to this one, and opens the first that has a problem. */
  async function check(upTo: number): Promise<boolean> {
    for (const [index, { fields }] of STEPS.slice(0, upTo + 1).entries()) {
      if (await trigger(fields, { shouldFocus: true })) continue;
      setStep(index);
      return false;
    }
    return true;
  }

  return {
    ...start,
    control: form.control,
    step,
    unsaved: form.formState.isDirty || start.restored,
    forget,
    back: () => setStep(step - 1),
    next: async () => (await check(step)) && setStep(step + 1),
    /** The values, if they can be published. */
    finished: async () => ((await check(STEPS.length)) ? postForm.parse(form.getValues()) : null),
    /** The values, if they can be saved as a draft. */
    async unfinished() {
      const { data, error } = draftContent.safeParse(form.getValues());
      if (data) return data;
      setStep(0);
      await trigger(STEPS[0].fields.filter((field) => error.issues.some(({ path }) => path[0] === field)));
      return null;
    },
    dropRestored() {
      form.reset(saved);
      forget();
      setStart({ postId: post?.id ?? randomUUID(), revision: post?.revision ?? 0, restored: false });
    },
  };
}

export type PostFormState = ReturnType<typeof usePostForm>;
