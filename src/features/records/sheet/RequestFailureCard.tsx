import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardGroup } from '../../../ui/Card';
import { IconTile } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { FAILURE_TEXTS } from '../../ai/failureTexts';
import type { RequestFailure } from '../../ai/useStructuringRequest';

const SETTINGS_FAILURES: RequestFailure[] = ['keyInvalid', 'misconfigured', 'keyMissing'];

interface RequestFailureCardProps {
  failure: RequestFailure;
  /** The card is a button when the settings are at fault. */
  onOpenSettings: () => void;
}

export function RequestFailureCard({ failure, onOpenSettings }: RequestFailureCardProps): ReactNode {
  const { title, message } = FAILURE_TEXTS[failure];
  return (
    <View role="alert" aria-live="polite">
      <CardGroup>
        <ListRow
          title={title}
          subtitle={message}
          leading={<IconTile glyph={CircleAlert} tone="danger" />}
          titleColor="danger"
          isEmphasized
          onPress={SETTINGS_FAILURES.includes(failure) ? onOpenSettings : undefined}
        />
      </CardGroup>
    </View>
  );
}
