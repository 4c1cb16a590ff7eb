import type { TextInputProps } from 'react-native';

/** On Android and iOS, a multiline field grows with its text by itself. */
export const getTextAreaProps = (_textLength: number, _width: number): TextInputProps => ({
  multiline: true,
  scrollEnabled: false,
});
