import {memo, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import type {
  FreeTime,
  TurfCard as TurfCardData,
} from '../../../domain/api/turfs';
import {formatTurfLocation} from '../../utils/helpers/turfLabels';
import {FavouriteButton} from '../Button/FavouriteButton';
import {Card} from '../Card/Card';
import {Icon} from '../Icon/Icon';
import {getSportGlyph} from '../Icon/sportGlyphs';
import {Photo} from '../Photo/Photo';
import {RatingSummary} from '../Rating/RatingSummary';
import {AppText} from '../Text/AppText';
import {CompareToggle} from './CompareToggle';
import {FreeTimeChips} from './FreeTimeChips';
import {TurfPrice} from './TurfPrice';

const MAX_SPORT_ICONS = 5;

interface TurfCardProps {
  turf: TurfCardData;
  /** The sport whose price is shown. */
  sport?: string;
  isFavourite: boolean;
  isCompared?: boolean;
  /** Reduces the photo height. Do not combine it with `onToggleCompare`. */
  isCompact?: boolean;
  onOpen(turf: TurfCardData, freeTime?: FreeTime): void;
  onToggleFavourite(turf: TurfCardData): void;
  /** Adds the Compare chip. */
  onToggleCompare?(turf: TurfCardData): void;
}

/** Memoised for long lists: pass callbacks with a stable identity. */
export const TurfCard = memo(function TurfCardContent({
  turf,
  sport,
  isFavourite,
  isCompared = false,
  isCompact = false,
  onOpen,
  onToggleFavourite,
  onToggleCompare,
}: TurfCardProps): ReactElement {
  const matches = turf.match ? [turf.match] : [];
  const freeTimes = turf.freeTimes?.length ? turf.freeTimes : matches;
  return (
    <Card isPadded={false} className="p-2">
      <Pressable
        role="link"
        onPress={() => onOpen(turf, turf.match)}
        className="rounded-2xl active:opacity-80">
        <Photo
          uri={turf.coverPhotoUrl}
          className={`rounded-2xl ${isCompact ? 'h-24' : 'h-36'}`}>
          <View className="absolute bottom-2 left-2 flex-row gap-2 rounded-full bg-night/70 px-2.5 py-1.5">
            {turf.sports.slice(0, MAX_SPORT_ICONS).map(code => (
              <Icon
                key={code}
                glyph={getSportGlyph(code)}
                size={18}
                color={code === freeTimes[0]?.sport ? 'lime' : 'white'}
              />
            ))}
          </View>
        </Photo>
        <View className="gap-0.5 px-2 pb-2 pt-3">
          <View className="flex-row items-center gap-3">
            <AppText variant="cardTitle" numberOfLines={1} className="flex-1">
              {turf.name}
            </AppText>
            <RatingSummary average={turf.ratingAvg} count={turf.ratingCount} />
          </View>
          <View className="flex-row items-center gap-3">
            <AppText
              variant="small"
              tone="soft"
              numberOfLines={1}
              className="flex-1">
              {formatTurfLocation(turf)}
            </AppText>
            <TurfPrice turf={turf} sport={sport} />
          </View>
        </View>
      </Pressable>
      {freeTimes.length > 0 && (
        <FreeTimeChips
          turfName={turf.name}
          freeTimes={freeTimes}
          onSelect={freeTime => onOpen(turf, freeTime)}
        />
      )}
      {onToggleCompare && (
        <CompareToggle
          turfName={turf.name}
          isSelected={isCompared}
          onPress={() => onToggleCompare(turf)}
          className="absolute right-2 top-[106px]"
        />
      )}
      <FavouriteButton
        turfName={turf.name}
        isFavourite={isFavourite}
        onPress={() => onToggleFavourite(turf)}
        className="absolute right-4 top-4"
      />
    </Card>
  );
});
