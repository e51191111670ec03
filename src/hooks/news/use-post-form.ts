import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { z } from 'zod';

import { id } from '@domain/common/fields';
import { draftContent } from '@domain/news/content';
import { EMPTY_FORM, formOf, postFormFor, type PostForm } from '@domain/news/form';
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
  /** The `updatedAt` of the post that the editor started from. */
  basedOn: z.number(),
  values: draftContent.extend({
    title: z.string(),
    body: z.string(),
    confirmBy: z.number().nullable(),
    publishAt: z.number().nullable(),
    askAgain: z.boolean().nullable(),
  }),
});
export type UnsavedPost = KeptDraft<z.infer<typeof unsavedPost>>;

export const useUnsavedPost = (postId = 'new') => useKeptDraft(`post/${postId}`, unsavedPost);

/** The three-step form for a post, or with null for a new one. */
export function usePostForm(post: Post | null, { restored, keep, forget }: UnsavedPost) {
  const [start, setStart] = useState(() => ({
    postId: post?.id ?? restored?.postId ?? randomUUID(),
    basedOn: restored?.basedOn ?? post?.updatedAt ?? 0,
    restored: !!restored,
  }));
  const saved = post ? formOf(post) : EMPTY_FORM;
  const schema = postFormFor(post);
  const form = useSchemaForm(schema, restored?.values ?? saved);
  const [step, setStep] = useState(0);

  const { subscribe, getFieldState, trigger } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, name }) {
          const field = name as FieldPath<PostForm> | undefined;
          if (!field) return;
          keep({ postId: start.postId, basedOn: start.basedOn, values });
          if (getFieldState(field).invalid) void trigger(field);
        },
      }),
    [subscribe, getFieldState, trigger, keep, start],
  );

  /** Checks some of the fields, and opens the first step that has a problem. */
  async function check(wanted: (field: keyof PostForm, stepIndex: number) => boolean): Promise<boolean> {
    for (const [index, { fields }] of STEPS.entries()) {
      const checked = fields.filter((field) => wanted(field, index));
      if (checked.length === 0 || (await trigger(checked, { shouldFocus: true }))) continue;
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
    /** Opens a step, once those before it are in order. */
    goTo: async (target: number) => (await check((_, index) => index < target)) && setStep(target),
    /** The values, if they can be published. */
    finished: async () => ((await check(() => true)) ? schema.parse(form.getValues()) : null),
    /** The values, if they can be saved as a draft. */
    async unfinished() {
      const { data, error } = draftContent.safeParse(form.getValues());
      if (error) await check((field) => error.issues.some(({ path }) => path[0] === field));
      return data;
    },
    dropRestored() {
      form.reset(saved);
      forget();
      setStart({ postId: post?.id ?? randomUUID(), basedOn: post?.updatedAt ?? 0, restored: false });
    },
  };
}

export type PostFormState = ReturnType<typeof usePostForm>;
