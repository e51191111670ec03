// The package's export map points at declaration files that it does not ship.
declare module '@tabler/icons-react-native/*' {
  import type { ComponentType } from 'react';

  const icon: ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;
  export default icon;
}
