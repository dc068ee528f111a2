import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardGroup } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import type { RequestFailure } from './useStructuringRequest';

const FAILURE_TEXTS: Record<RequestFailure, { title: string; subtitle: string }> = {
  keyInvalid: { title: 'Key invalid', subtitle: 'The provider refused your key. Enter a new one.' },
  rateLimited: { title: 'Try again shortly', subtitle: 'You reached the provider’s limit on requests.' },
  unavailable: {
    title: 'Service unavailable, draft kept',
    subtitle: 'No answer came back. Check your connection, then try again.',
  },
  blocked: {
    title: 'No result',
    subtitle: 'The provider returned nothing for this text. Reword it, or write the record by hand.',
  },
  misconfigured: {
    title: 'Model or address not found',
    subtitle: 'Compare the base URL and the model with your provider’s documentation.',
  },
  noCredit: {
    title: 'Account has no credit',
    subtitle: 'Check the billing and the region of your account with the provider.',
  },
  truncated: { title: 'The reply was cut short', subtitle: 'Try again, or send a shorter text.' },
  keyMissing: { title: 'No key for this address', subtitle: 'Enter the key from your provider.' },
  keyUnreadable: {
    title: 'Couldn’t read your key',
    subtitle: 'The phone’s secure storage is unavailable. Try again.',
  },
};

// A connection test has no draft and no text to reword.
const TEST_FAILURE_TEXTS: typeof FAILURE_TEXTS = {
  ...FAILURE_TEXTS,
  unavailable: {
    title: 'Service unavailable',
    subtitle: 'No answer came back. Check the base URL, then try again.',
  },
  blocked: { title: 'No result', subtitle: 'The provider answered without text. Try another model.' },
};

const SETTINGS_FAILURES: RequestFailure[] = ['keyInvalid', 'misconfigured', 'keyMissing'];

interface RequestFailureCardProps {
  failure: RequestFailure;
  isConnectionTest?: boolean;
  /** Makes the card a button when the settings are at fault. */
  onOpenSettings?: () => void;
}

export function RequestFailureCard({
  failure,
  isConnectionTest,
  onOpenSettings,
}: RequestFailureCardProps): ReactNode {
  return (
    <View role="alert" aria-live="polite">
      <CardGroup>
        <ListRow
          {...(isConnectionTest ? TEST_FAILURE_TEXTS : FAILURE_TEXTS)[failure]}
          leading={<IconTile glyph={CircleAlert} tone="danger" />}
          titleColor="danger"
          isEmphasized
          onPress={SETTINGS_FAILURES.includes(failure) ? onOpenSettings : undefined}
        />
      </CardGroup>
    </View>
  );
}

export function RequestSuccessCard({ model }: { model: string }): ReactNode {
  return (
    <View role="alert" aria-live="polite">
      <CardGroup>
        <ListRow
          title="Connection works"
          subtitle={`${model} answered.`}
          leading={<IconTile glyph={CircleCheck} />}
          isEmphasized
        />
      </CardGroup>
    </View>
  );
}
