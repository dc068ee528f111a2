import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { Header } from '../../ui/Header';
import { ScrollScreen } from '../../ui/Screen';
import { Disclaimer } from '../onboarding/Disclaimer';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  return (
    <ScrollScreen header={<Header title="About this app" onBack={navigation.goBack} />}>
      <Disclaimer />
    </ScrollScreen>
  );
}
