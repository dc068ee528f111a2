import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';

/** Goes in a screen's footer, where it is visible whatever the scroll position. */
export function ErrorBanner({ message }: { message: string | undefined }): ReactNode {
  return message === undefined ? null : <Banner tone="danger" icon={CircleAlert} message={message} />;
}
