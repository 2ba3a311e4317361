import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../Card/Card';
import {Skeleton, SkeletonLines, SkeletonList} from '../State/Skeleton';

export function TurfCardSkeletons({count}: {count: number}): ReactElement {
  return (
    <SkeletonList
      count={count}
      item={
        <Card isPadded={false} className="p-2">
          <Skeleton className="h-36 rounded-2xl" />
          <View className="px-2 py-4">
            <SkeletonLines />
          </View>
          <Skeleton className="h-12 rounded-2xl" />
        </Card>
      }
    />
  );
}
