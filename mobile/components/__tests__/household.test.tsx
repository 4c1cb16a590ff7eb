import { screen } from 'expo-router/testing-library';
import { Share } from 'react-native';
import { pressButton } from '../../../test/native/press';
import { renderScreen } from '../../../test/native/render-screen';
import { HouseholdView } from '../household/HouseholdView';

const RESULTS = {
  listInvitations: { invitations: [] },
  createInvitation: { id: 'first', code: 'ABCDE-12345' },
};

const createInvitation = async () => {
  await renderScreen(<HouseholdView />, { call: async (name) => RESULTS[name] });
  await pressButton('Créer une invitation');
};

test('an invitation shows its code', async () => {
  await createInvitation();
  expect(await screen.findByText('ABCDE-12345')).toBeOnTheScreen();
});

test('an invitation’s link goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await createInvitation();
  await pressButton(/^(Partager|Envoyer)/);
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('/join#ABCDE-12345') });
});
