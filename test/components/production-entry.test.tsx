import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-notifications', () => ({}));

test('the production app, built without its settings, names them', async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  expect(await screen.findByText('Settings are missing')).toBeOnTheScreen();
  expect(
    screen.getByText(
      'EXPO_PUBLIC_FIREBASE_API_KEY EXPO_PUBLIC_FIREBASE_PROJECT_ID EXPO_PUBLIC_FUNCTIONS_URL',
    ),
  ).toBeOnTheScreen();
});
