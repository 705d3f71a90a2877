import { router, type Href } from 'expo-router';

import { ListRow, type ListRowProps } from './ListRow';

/** A ListRow that opens the route `href`. */
export function LinkRow({ href, ...row }: Omit<ListRowProps, 'onPress'> & { href: Href }) {
  return <ListRow {...row} onPress={() => router.navigate(href)} />;
}
