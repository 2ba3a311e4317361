import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Booking} from '../../../domain/api/bookings';
import {Photo} from '../Photo/Photo';
import {AppText} from '../Text/AppText';

interface TurfSummaryProps {
  turf: Booking['turf'];
  caption?: string;
}

export function TurfSummary({
  turf,
  caption = turf.address,
}: TurfSummaryProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Photo uri={turf.coverPhotoUrl} className="h-14 w-14 rounded-2xl" />
      <View className="flex-1">
        <AppText variant="cardTitle" numberOfLines={2}>
          {turf.name}
        </AppText>
        <AppText variant="small" tone="soft" numberOfLines={2}>
          {caption}
        </AppText>
      </View>
    </View>
  );
}
