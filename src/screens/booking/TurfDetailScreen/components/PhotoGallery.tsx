import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Photo} from '../../../../components/Photo/Photo';
import {useScreenWidth} from '../../../../components/Screen/useScreenWidth';
import {LAYOUT} from '../../../../constants/theme';

const ASPECT_RATIO = 16 / 9;
const SCROLL_THROTTLE_MS = 100;

interface PhotoGalleryProps {
  turfName: string;
  /** Already cached by the turf's card, so it is shown while the first photo loads. */
  coverPhotoUrl: string | null;
  photoUrls: string[];
}

export function PhotoGallery({
  turfName,
  coverPhotoUrl,
  photoUrls,
}: PhotoGalleryProps): ReactElement {
  const {t} = useTranslation();
  const [pageIndex, setPageIndex] = useState(0);
  const width = useScreenWidth() - 2 * LAYOUT.gutter;
  const pageUrls = photoUrls.length > 0 ? photoUrls : [coverPhotoUrl];
  return (
    <View className="overflow-hidden rounded-card">
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({nativeEvent}) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }>
        {pageUrls.map((url, index) => (
          // An index key keeps the first page mounted when its full-size URL arrives.
          <View key={index} style={{width, height: width / ASPECT_RATIO}}>
            <Photo
              // A photo is downloaded only once it is the next one.
              uri={index <= pageIndex + 1 ? url : null}
              previewUri={index === 0 ? coverPhotoUrl : null}
              accessibilityLabel={t('booking.turf.photo', {
                name: turfName,
                position: index + 1,
                total: pageUrls.length,
              })}
              className="flex-1"
            />
          </View>
        ))}
      </ScrollView>
      {pageUrls.length > 1 && (
        <View
          aria-hidden
          className="pointer-events-none absolute bottom-3 flex-row gap-1.5 self-center rounded-full bg-night/50 p-1.5">
          {pageUrls.map((url, index) => (
            <View
              key={url}
              className={`h-1.5 rounded-full ${index === pageIndex ? 'w-4 bg-lime' : 'w-1.5 bg-white'}`}
            />
          ))}
        </View>
      )}
    </View>
  );
}
