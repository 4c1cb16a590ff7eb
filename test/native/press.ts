import { act, fireEvent, screen } from 'expo-router/testing-library';

export const pressByRole = async (role, name) => {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
};

export const pressButton = (name) => pressByRole('button', name);
