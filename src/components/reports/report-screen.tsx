import type { ReactNode } from 'react';
import { View } from 'react-native';

import { space } from '@/constants/tokens';
import { useLayout } from '@/hooks/ui/use-layout';

import { Screen, type ScreenProps } from '../templates/screen';

interface Props extends Omit<ScreenProps, 'footer'> {
  /** The green button: under the thumb on a phone, in the header otherwise. */
  main: ReactNode;
  children: ReactNode;
}

export function ReportScreen({ main, actions, ...screen }: Props) {
  const { tablet } = useLayout();
  const allActions = (
    <>
      {actions}
      {tablet && !!main && <View style={{ marginHorizontal: space.sm }}>{main}</View>}
    </>
  );
  return <Screen {...screen} actions={allActions} footer={!tablet && main} />;
}
