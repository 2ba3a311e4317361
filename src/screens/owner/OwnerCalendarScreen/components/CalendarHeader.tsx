import {useNavigation} from '@react-navigation/native';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import CloudDrizzle from 'iconsax-react-nativejs/dist/esm/CloudDrizzle';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {OwnerCalendar} from '../../../../../domain/api/ownerCalendar';
import type {OwnerTurf} from '../../../../../domain/api/ownerTurfs';
import {formatDay} from '../../../../../domain/rules/format';
import {parseDayStart} from '../../../../../domain/rules/time';
import {IconButton} from '../../../../components/Button/IconButton';
import {CheckGlyph} from '../../../../components/Icon/glyphs';
import {Icon} from '../../../../components/Icon/Icon';
import {ListRow} from '../../../../components/List/ListRow';
import {Sheet} from '../../../../components/Sheet/Sheet';
import {AppText} from '../../../../components/Text/AppText';
import {formatDayTotals} from '../../../../utils/helpers/ownerLabels';
import {BookingCodeSearch} from '../../components/BookingCodeSearch';

interface TurfOptionsProps {
  turfs: OwnerTurf[];
  selectedId: string;
  onSelect(turfId: string): void;
}

function TurfOptions({
  turfs,
  selectedId,
  onSelect,
}: TurfOptionsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View>
      {turfs.map(({id, name, status}) => (
        <ListRow
          key={id}
          icon={Flag}
          title={name}
          description={t(`calendar.turfStatus.${status}`)}
          trailing={id === selectedId && <Icon glyph={CheckGlyph} size={20} />}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  );
}

interface CalendarHeaderProps {
  turf: OwnerTurf;
  turfs: OwnerTurf[];
  date: string;
  calendar: OwnerCalendar | undefined;
  onTurfChange(turfId: string): void;
}

export const CalendarHeader = memo(function CalendarHeaderContent({
  turf,
  turfs,
  date,
  calendar,
  onTurfChange,
}: CalendarHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasOtherTurfs = turfs.length > 1;

  const title = (
    <>
      <View className="flex-row items-center gap-1">
        <AppText
          role="heading"
          variant="subheading"
          numberOfLines={1}
          className="shrink">
          {turf.name}
        </AppText>
        {hasOtherTurfs && <Icon glyph={ArrowDown2} size={16} variant="Bold" />}
      </View>
      <AppText variant="small" tone="soft" numberOfLines={1}>
        {calendar
          ? formatDayTotals(calendar.bookings, calendar.blocks)
          : formatDay(parseDayStart(date))}
      </AppText>
    </>
  );

  return (
    <View
      className="flex-row items-center gap-2 px-gutter pt-3"
      style={{marginTop: insets.top}}>
      {hasOtherTurfs ? (
        <Pressable
          role="button"
          accessibilityHint={t('calendar.header.changeTurf')}
          onPress={() => setIsPickerOpen(true)}
          className="min-h-11 flex-1 justify-center active:opacity-70">
          {title}
        </Pressable>
      ) : (
        <View className="flex-1">{title}</View>
      )}
      <BookingCodeSearch />
      <IconButton
        icon={CloudDrizzle}
        label={t('calendar.header.close')}
        onPress={() => navigation.navigate('Closure', {turfId: turf.id, date})}
      />
      <Sheet
        isOpen={isPickerOpen}
        title={t('calendar.header.turfs')}
        onClose={() => setIsPickerOpen(false)}>
        <TurfOptions
          turfs={turfs}
          selectedId={turf.id}
          onSelect={turfId => {
            setIsPickerOpen(false);
            onTurfChange(turfId);
          }}
        />
      </Sheet>
    </View>
  );
});
