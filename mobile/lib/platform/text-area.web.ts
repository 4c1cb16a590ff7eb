import type { TextInputProps } from 'react-native';

/** Generous, to allow for the field's padding and for word wrapping. */
const CHARACTER_WIDTH = 9.5;
const MIN_LINE_COUNT = 2;

/** A browser's text area has a fixed height, so its line count is estimated from its width. */
export const getTextAreaProps = (textLength: number, width: number): TextInputProps => {
  const lineCount = width > 0 ? Math.ceil((textLength * CHARACTER_WIDTH) / width) : 0;
  return { multiline: true, numberOfLines: Math.max(MIN_LINE_COUNT, lineCount) };
};

/** react-native-web has no `submitBehavior`, so Enter in a text area is handled here. */
export const getListInputProps = (onSubmit: () => void): TextInputProps => ({
  multiline: true,
  numberOfLines: MIN_LINE_COUNT,
  onKeyPress: (event) => {
    if (event.nativeEvent.key !== 'Enter') return;
    event.preventDefault();
    onSubmit();
  },
});
