import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { ScreenFooter } from '../../ui/Screen';
import { useTheme } from '../../ui/theme/ThemeContext';
import { useSingleFlight } from '../../ui/useSingleFlight';
import type { Destination } from '../documents/useDeliverPdf';

/** Without `onDeliver` the buttons are disabled, and the preview above them says why. */
export function DeliveryFooter({
  onDeliver,
}: {
  onDeliver?: (destination: Destination) => Promise<unknown>;
}): ReactNode {
  const { isLargeText } = useTheme();
  const [lastDestination, setLastDestination] = useState<Destination | null>(null);
  const [deliverReport, isDelivering] = useSingleFlight(async (destination: Destination) => {
    setLastDestination(destination);
    await onDeliver?.(destination);
  });

  return (
    <ScreenFooter>
      <Row>
        <Button
          label="Print"
          variant="secondary"
          icon={isLargeText ? undefined : Printer}
          isDisabled={!onDeliver}
          isBusy={isDelivering && lastDestination === 'print'}
          onPress={() => deliverReport('print')}
          style={styles.printButton}
        />
        <Button
          label="Share PDF"
          icon={isLargeText ? undefined : Share}
          isDisabled={!onDeliver}
          isBusy={isDelivering && lastDestination === 'share'}
          onPress={() => deliverReport('share')}
          style={styles.shareButton}
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  printButton: { flexGrow: 1 },
  shareButton: { flexGrow: 4, flexShrink: 1 },
});
