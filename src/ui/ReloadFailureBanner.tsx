import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Banner } from './Banner';
import { Button } from './Button';

interface ReloadableQuery {
  isRefetchError: boolean;
  refetch: () => unknown;
}

/** Goes above data that stays on screen after its reload failed. */
export function ReloadFailureBanner({ queries }: { queries: ReloadableQuery[] }): ReactNode {
  const failedQueries = queries.filter((query) => query.isRefetchError);
  if (failedQueries.length === 0) return null;
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message="This may be out of date."
      action={
        <Button
          label="Try again"
          variant="plainDanger"
          isCompact
          onPress={() => failedQueries.forEach((query) => query.refetch())}
        />
      }
    />
  );
}
