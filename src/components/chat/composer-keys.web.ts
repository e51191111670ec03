import type { TextInputProps, TextStyle } from 'react-native';

const hasMouse = () => matchMedia('(pointer: fine)').matches;

/** On a laptop, Enter sends and Shift+Enter starts a new line. */
export const composerBehaviour = (text: string, send: () => void): TextInputProps => ({
  autoFocus: hasMouse(),
  numberOfLines: text.split('\n').length,
  // React Native's types know no CSS. This also counts lines that wrap.
  style: { fieldSizing: 'content' } as TextStyle,
  onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || !hasMouse()) return;
    event.preventDefault();
    send();
  },
});
