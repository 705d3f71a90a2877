import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

/** A card of rows with dividers. Omit a row at the call site: one that renders null keeps its divider. */
export function ListGroup({ children }: PropsWithChildren) {
  return (
    <View className="rounded-2xl border border-border bg-surface px-4">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider bold />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}
