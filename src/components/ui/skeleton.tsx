import { Fragment } from 'react';
import { View } from 'react-native';

import { Card, Divider } from './card';

/** Stands in for a card of rows during the first load. */
export function SkeletonCard({
  rowCount = 3,
  className,
}: {
  rowCount?: number;
  className?: string;
}) {
  return (
    <Card accessible role="progressbar" aria-label="Loading" className={className}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Fragment key={rowIndex}>
          {rowIndex > 0 && <Divider />}
          <View className="flex-row gap-3 py-3.5">
            <View className="size-10 rounded-full bg-elevated" />
            <View className="flex-1 gap-2.5 pt-0.5">
              <View className="h-3.5 w-2/5 rounded-full bg-elevated" />
              <View className="h-3 w-11/12 rounded-full bg-elevated" />
              <View className="h-3 w-1/4 rounded-full bg-elevated" />
            </View>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
