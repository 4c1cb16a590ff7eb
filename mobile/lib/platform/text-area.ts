import type { TextInputProps } from 'react-native';

/** On Android and iOS, a multiline field grows with its text by itself. */
export const getTextAreaProps = (_textLength: number, _width: number): TextInputProps => ({
  multiline: true,
  scrollEnabled: false,
});

/** A field that keeps the line breaks of a pasted list, and that the return key still submits. */
export const getListInputProps = (onSubmit: () => void): TextInputProps => ({
  multiline: true,
  numberOfLines: 4,
  submitBehavior: 'submit',
  onSubmitEditing: onSubmit,
});
