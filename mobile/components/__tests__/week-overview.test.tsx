import { Share } from 'react-native';
import { pressButton } from '../../../test/native/press';
import { renderScreen, slots } from '../../../test/native/render-screen';
import { WeekOverview } from '../week/WeekOverview';

test('sending the menu passes every meal to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await renderScreen(<WeekOverview />);
  await pressButton('Envoyer le menu');
  expect(share).toHaveBeenCalledTimes(1);
  const [{ message }] = share.mock.lastCall;
  expect(message.match(/^• .*Riz blanc$/gm)).toHaveLength(slots.length);
});
