import { DetailScreen, type DetailScreenProps } from '@/components';

import { formatHomeName, useHome } from './contexts';

/** A pushed screen that names the selected home in its subtitle. */
export function HomeDetailScreen(props: Omit<DetailScreenProps, 'subtitle'>) {
  return <DetailScreen {...props} subtitle={formatHomeName(useHome())} />;
}
