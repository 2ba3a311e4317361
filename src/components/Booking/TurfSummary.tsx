import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Booking} from '../../../domain/api/bookings';
import {Photo} from '../Photo/Photo';
import {AppText} from '../Text/AppText';

interface TurfSummaryProps {
  turf: Booking['turf'];
  caption?: string;
  /** Puts a full-width photo above the name, instead of a thumbnail beside it. */
  hasLargePhoto?: boolean;
}

export function TurfSummary({
  turf,
  caption = turf.address,
  hasLargePhoto = false,
}: TurfSummaryProps): ReactElement {
  return (
    <View className={hasLargePhoto ? 'gap-3' : 'flex-row items-center gap-3'}>
      <Photo
        uri={turf.coverPhotoUrl}
        className={`rounded-2xl ${hasLargePhoto ? '-mx-2 -mt-2 h-40' : 'h-14 w-14'}`}
      />
      <View className="shrink">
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
