/** Android and iOS activate any focused control from a keyboard by themselves. */
export const getSpaceKeyProps = (_onPress?: () => void): object => ({});
