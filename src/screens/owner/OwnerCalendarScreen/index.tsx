import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {dateSchema} from '../../../../domain/api/fields';
import {Screen} from '../../../components/Screen/Screen';
import {EmptyState} from '../../../components/State/EmptyState';
import {QueryView} from '../../../components/State/QueryView';
import type {TabScreenProps} from '../../../models/navigation';
import {useOwnerTurfs} from '../../../utils/hooks/Owner/useOwnerTurfs';
import {TurfCalendar} from './components/TurfCalendar';

export function OwnerCalendarScreen({
  navigation,
  route: {params},
}: TabScreenProps<'OwnerCalendar'>): ReactElement {
  const {t} = useTranslation();
  const turfsQuery = useOwnerTurfs();
  const turfs = turfsQuery.data ?? [];
  const turf =
    turfs.find(({id}) => id === params?.turfId) ??
    turfs.find(({status}) => status === 'published') ??
    turfs[0];
  const selectTurf = useCallback(
    (turfId: string) => navigation.setParams({turfId}),
    [navigation],
  );

  if (turf) {
    return (
      <TurfCalendar
        key={turf.id}
        turf={turf}
        turfs={turfs}
        requestedDate={dateSchema.safeParse(params?.date).data}
        onTurfChange={selectTurf}
        onDateChange={date => navigation.setParams({date})}
      />
    );
  }
  return (
    <Screen title={t('common.tabs.OwnerCalendar')}>
      <QueryView query={turfsQuery}>
        {() => (
          <EmptyState
            icon={Calendar}
            title={t('calendar.noTurf.title')}
            message={t('calendar.noTurf.message')}
            action={{
              label: t('calendar.addTurf'),
              onPress: () => navigation.navigate('TurfEditor'),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
