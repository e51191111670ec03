import { useEffect, useEffectEvent } from 'react';
import type { TextInputProps, TextStyle } from 'react-native';

import type { ComposerField } from './use-composer-field';

const hasMouse = () => matchMedia('(pointer: fine)').matches;

/** Ctrl+Enter sends. In a chat on a laptop so does Enter, and Shift+Enter starts a new line. Pasted files are attached. */
export function useComposerField({ field, text, chatty, send, onPaste }: ComposerField): TextInputProps {
  const paste = useEffectEvent((event: ClipboardEvent) => {
    const files = [...(event.clipboardData?.files ?? [])];
    // Word and Excel copy a picture of the text along with it.
    const isText = ['text/plain', 'text/html'].every((type) => event.clipboardData?.types.includes(type));
    if (files.length === 0 || isText) return;
    event.preventDefault();
    onPaste(files);
  });
  useEffect(() => {
    const listening = new AbortController();
    if (field.current instanceof HTMLElement)
      field.current.addEventListener('paste', (event) => paste(event), { signal: listening.signal });
    return () => listening.abort();
  }, [field]);

  const enterSends = chatty && hasMouse();
  return {
    autoFocus: enterSends,
    numberOfLines: text.split('\n').length,
    // React Native's types know no CSS. This also counts lines that wrap.
    style: { fieldSizing: 'content' } as TextStyle,
    onKeyPress(event) {
      const { key, shiftKey, ctrlKey, metaKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing || !(enterSends || ctrlKey || metaKey)) return;
      event.preventDefault();
      send();
    },
  };
}
