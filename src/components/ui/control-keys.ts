import type { Role } from 'react-native';

/** A phone's system works its controls from a keyboard by itself. */
export const controlKeys: (role: Role, press: () => unknown) => object | undefined = () => undefined;
