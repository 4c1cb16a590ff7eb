/** react-native-web gives the space key to buttons only; checkboxes and tabs need it too. */
export const getSpaceKeyProps = (onPress?: () => void): object => ({
  onKeyDown: (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress?.();
  },
});
