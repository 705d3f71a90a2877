import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

interface ListGroupSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One segment of a card that looks like a ListGroup, for a virtualised list. */
export function ListGroupSegment({ isFirst, isLast, children }: ListGroupSegmentProps) {
  const topClassName = isFirst ? 'rounded-t-2xl border-t' : '';
  const bottomClassName = isLast ? 'rounded-b-2xl border-b' : '';

  return (
    <View className={`border-x border-border bg-surface px-4 ${topClassName} ${bottomClassName}`}>
      {!isFirst && <Divider bold />}
      {children}
    </View>
  );
}
