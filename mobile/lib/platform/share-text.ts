import { Share } from 'react-native';

export const shareText = async (message: string): Promise<void> => {
  await Share.share({ message });
};
