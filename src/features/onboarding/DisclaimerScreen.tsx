import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { ScrollScreen } from '../../ui/Screen';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import { Disclaimer } from './Disclaimer';

export function DisclaimerScreen(): ReactNode {
  const updateSettings = useUpdateSettings();
  return (
    <ScrollScreen
      footer={<Button label="I understand" onPress={() => updateSettings({ disclaimerAccepted: true })} />}
    >
      <Disclaimer />
    </ScrollScreen>
  );
}
