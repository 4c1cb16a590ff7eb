import { Share } from 'react-native';
import { trackSystemDialog } from './system-dialog';

export const shareText = async (message: string): Promise<void> => {
  await trackSystemDialog(Share.share({ message }));
};
