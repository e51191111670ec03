import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface ComposerField {
  field: RefObject<TextInput | null>;
  text: string;
  /** For short messages in quick succession. */
  chatty?: boolean;
  send: () => unknown;
  onPaste: (files: File[]) => unknown;
}

/** On a phone the field grows by itself, and the return key starts a new line. */
export const useComposerField: (composer: ComposerField) => TextInputProps = () => ({});
