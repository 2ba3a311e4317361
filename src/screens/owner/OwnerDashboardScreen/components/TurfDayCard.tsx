import {useNavigation} from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Dashboard} from '../../../../../domain/api/ownerReports';
import {Button} from '../../../../components/Button/Button';
import {IconButton} from '../../../../components/Button/IconButton';
import {SupportButton} from '../../../../components/Button/SupportButton';
import {Card} from '../../../../components/Card/Card';
import {Notice} from '../../../../components/Notice/Notice';
import {TurfStatusBadge} from '../../../../components/Owner/TurfStatusBadge';
import {Photo} from '../../../../components/Photo/Photo';
import {AppText} from '../../../../components/Text/AppText';
import {DayAgenda} from './DayAgenda';

interface TurfDayCardProps {
  turf: Dashboard['turfs'][number];
  onCounterBookingPress(blockId: string): void;
}

export function TurfDayCard({
  turf,
  onCounterBookingPress,
}: TurfDayCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: turfId, name, status} = turf;
  const hasBookings =
    turf.todayBookings.length + turf.todayCounterBookings.length > 0;
  const openEditor = (): void => navigation.navigate('TurfEditor', {turfId});
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Photo uri={turf.coverPhotoUrl} className="h-12 w-12 rounded-2xl" />
        <View className="flex-1 gap-0.5">
          <AppText role="heading" variant="cardTitle" numberOfLines={2}>
            {name}
          </AppText>
          <TurfStatusBadge status={status} />
        </View>
        <IconButton
          icon={Edit2}
          variant="tonal"
          label={t('calendar.dashboard.edit', {name})}
          onPress={openEditor}
        />
      </View>
      {status === 'suspended' && (
        <>
          <Notice tone="warning" message={t('calendar.dashboard.suspended')} />
          <SupportButton />
        </>
      )}
      {status === 'draft' && (
        <>
          <AppText tone="soft">{t('calendar.dashboard.draft')}</AppText>
          <Button
            label={t('calendar.dashboard.finishDraft')}
            isCompact
            onPress={openEditor}
          />
        </>
      )}
      {(status !== 'draft' || hasBookings) && (
        <>
          <DayAgenda
            turf={turf}
            onCounterBookingPress={onCounterBookingPress}
          />
          <Button
            label={t('calendar.dashboard.openCalendar')}
            accessibilityLabel={t('calendar.dashboard.openCalendarOf', {name})}
            icon={Calendar}
            variant="tonal"
            isCompact
            onPress={() =>
              navigation.navigate('Tabs', {
                screen: 'OwnerCalendar',
                params: {turfId},
              })
            }
          />
        </>
      )}
    </Card>
  );
}
