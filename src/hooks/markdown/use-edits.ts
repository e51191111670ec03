import { useLayoutEffect, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { Edit } from '@domain/markdown/edits';

interface Selection {
  start: number;
  end: number;
}

/** Applies a toolbar's edits at a text input's selection. An edit that arrives late, after an upload, meets the text of then. */
export function useEdits(value: string, onChange: (text: string) => void) {
  const input = useRef<TextInput | null>(null);
  const text = useRef(value);
  const selected = useRef<Selection | null>(null);
  // The selection is steered only right after an edit: a controlled one makes the caret jump while typing.
  const [selection, setSelection] = useState<Selection>();
  useLayoutEffect(() => {
    text.current = value;
  }, [value]);

  function apply(edit: Edit) {
    const { length } = text.current;
    const { start, end } = selected.current ?? { start: length, end: length };
    const next = edit({
      text: text.current,
      start: Math.min(start, end, length),
      end: Math.min(Math.max(start, end), length),
    });
    text.current = next.text;
    selected.current = { start: next.start, end: next.end };
    onChange(next.text);
    setSelection(selected.current);
    input.current?.focus();
  }

  const inputProps = {
    value,
    selection,
    onChangeText(typed) {
      setSelection(undefined);
      onChange(typed);
    },
    onSelectionChange({ nativeEvent }) {
      selected.current = nativeEvent.selection;
      setSelection(undefined);
    },
  } satisfies TextInputProps;

  function attach(element: TextInput | null) {
    input.current = element;
  }

  return { apply, attach, inputProps };
}
