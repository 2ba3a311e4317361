import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BrandMark} from '../../../../components/Brand/BrandMark';
import {LightBeams} from '../../../../components/Brand/LightBeams';
import {IconButton} from '../../../../components/Button/IconButton';
import {NotificationsButton} from '../../../../components/Button/NotificationsButton';
import {Icon} from '../../../../components/Icon/Icon';
import {AppText} from '../../../../components/Text/AppText';
import {useUnreadCount} from '../../../../utils/hooks/Notification/useNotifications';
import {useOriginLabel} from '../../../../utils/hooks/Place/useOriginLabel';

const BEAM_HEIGHT = 140;

interface HomeHeaderProps {
  onChangePlace(): void;
  onSearch(): void;
  onOpenMap(): void;
}

export function HomeHeader({
  onChangePlace,
  onSearch,
  onOpenMap,
}: HomeHeaderProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const place = useOriginLabel();
  const unreadCount = useUnreadCount();
  return (
    <View className="overflow-hidden rounded-b-[32px] bg-surface">
      <LightBeams height={insets.top + BEAM_HEIGHT} />
      <View className="gap-3 px-gutter py-4" style={{marginTop: insets.top}}>
        <View className="flex-row items-center gap-3">
          <BrandMark size={44} />
          <Pressable
            role="button"
            aria-label={t('discovery.place.change', {place})}
            onPress={onChangePlace}
            className="min-h-11 flex-1 active:opacity-70">
            <AppText variant="small" tone="soft">
              {t('discovery.home.playingNear')}
            </AppText>
            <View className="flex-row items-center gap-1.5">
              <AppText variant="heading" numberOfLines={1} className="shrink">
                {place}
              </AppText>
              <Icon glyph={ArrowDown2} size={16} />
            </View>
          </Pressable>
          <NotificationsButton unreadCount={unreadCount} />
        </View>
        <View className="flex-row items-center gap-2">
          <Pressable
            role="button"
            onPress={onSearch}
            className="min-h-12 flex-1 flex-row items-center gap-2 rounded-full border border-line bg-ground px-4 active:opacity-70">
            <Icon glyph={SearchNormal1} size={20} color="soft" />
            <AppText tone="soft" numberOfLines={1} className="flex-1">
              {t('discovery.home.search')}
            </AppText>
          </Pressable>
          <IconButton
            icon={Map1}
            variant="filled"
            label={t('discovery.search.map')}
            onPress={onOpenMap}
          />
        </View>
      </View>
    </View>
  );
}
