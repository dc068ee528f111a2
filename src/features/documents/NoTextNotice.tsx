import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';

export function NoTextNotice(): ReactNode {
  return (
    <Card>
      <Row>
        <Icon glyph={ScanText} color="info" />
        <Text weight="semibold">No text found</Text>
      </Row>
      <Text variant="secondary" color="textSecondary">
        This looks like a scan, so its pages are kept as pictures. Any text you add to a saved page can be
        searched.
      </Text>
    </Card>
  );
}
