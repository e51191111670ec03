import { fireEventAsync, screen } from '@testing-library/react-native';

/** Presses a control once it is there, and lets what that sets off reach the screen. */
export const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));
