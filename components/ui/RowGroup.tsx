import { Children, Fragment, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** A card of rows with a line between each two. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View className="ml-4 h-px bg-line" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
