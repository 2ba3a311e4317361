import Add from 'iconsax-react-nativejs/dist/esm/Add';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Dashboard} from '../../../../domain/api/ownerReports';
import {toIstDate} from '../../../../domain/rules/time';
import {Button} from '../../../components/Button/Button';
import {NotificationsButton} from '../../../components/Button/NotificationsButton';
import {LastUpdateHint} from '../../../components/Owner/LastUpdateHint';
import {Screen} from '../../../components/Screen/Screen';
import {Deferred} from '../../../components/State/Deferred';
import {QueryView} from '../../../components/State/QueryView';
import {SectionTitle} from '../../../components/Text/SectionTitle';
import type {TabScreenProps} from '../../../models/navigation';
import {toServerTime} from '../../../store/serverClock';
import {
  isCounterBooking,
  type CounterBooking,
} from '../../../utils/helpers/blocks';
import {formatRelativeDate} from '../../../utils/helpers/dateLabels';
import {useUnreadCount} from '../../../utils/hooks/Notification/useNotifications';
import {useDashboard} from '../../../utils/hooks/Owner/useDashboard';
import {useOfflineCalendars} from '../../../utils/hooks/Owner/useOfflineCalendars';
import {useToday} from '../../../utils/hooks/Time/useToday';
import {BookingCodeSearch} from '../components/BookingCodeSearch';
import {CounterBookingSheet} from '../CounterBookingSheet';
import {OccupancyCard} from './components/OccupancyCard';
import {TakingsCard} from './components/TakingsCard';
import {TotalsCard} from './components/TotalsCard';
import {TurfDayList} from './components/TurfDayList';
import {OwnerOnboarding} from './components/OwnerOnboarding';

function findCounterBooking(
  {turfs, toCollect}: Dashboard,
  blockId: string | null,
): CounterBooking | undefined {
  return [
    ...turfs.flatMap(turf => turf.todayCounterBookings),
    ...toCollect.counterBookings,
  ]
    .filter(isCounterBooking)
    .find(({id}) => id === blockId);
}

/** False for an owner who has only unused drafts, whose totals and charts would all be empty. */
function hasBookingActivity({
  turfs,
  upcoming,
  toCollect,
  takings,
}: Dashboard): boolean {
  return (
    turfs.some(({status}) => status !== 'draft') ||
    upcoming.online.count + upcoming.counter.count + toCollect.count > 0 ||
    takings.some(day => day.online + day.counter > 0)
  );
}

export function OwnerDashboardScreen({
  navigation,
}: TabScreenProps<'OwnerDashboard'>): ReactElement {
  const {t} = useTranslation();
  const query = useDashboard();
  useOfflineCalendars(query.data?.turfs);
  const today = useToday();
  // Offline, the cached dashboard can be an earlier day's.
  const dayLabel = formatRelativeDate(
    toIstDate(toServerTime(query.dataUpdatedAt)),
    today,
  );
  const unreadCount = useUnreadCount();
  const [openBlockId, setOpenBlockId] = useState<string | null>(null);
  const hasActivity = !!query.data && hasBookingActivity(query.data);
  const addTurf = (): void => navigation.navigate('TurfEditor');
  return (
    <Screen
      title={t('common.tabs.OwnerDashboard')}
      headerRight={
        <>
          {!!query.data?.turfs.length && <BookingCodeSearch />}
          <NotificationsButton unreadCount={unreadCount} />
        </>
      }
      onRefresh={query.refetch}>
      <QueryView query={query}>
        {dashboard =>
          dashboard.turfs.length === 0 ? (
            <OwnerOnboarding onAddTurf={addTurf} />
          ) : (
            <>
              <LastUpdateHint updatedAt={query.dataUpdatedAt} />
              {hasActivity && (
                <TotalsCard
                  {...dashboard}
                  onCounterBookingPress={setOpenBlockId}
                />
              )}
              <SectionTitle
                title={hasActivity ? dayLabel : t('calendar.header.turfs')}
                action={
                  <Button
                    label={t('calendar.addTurf')}
                    icon={Add}
                    variant="tonal"
                    isCompact
                    onPress={addTurf}
                  />
                }
              />
              <TurfDayList
                turfs={dashboard.turfs}
                onCounterBookingPress={setOpenBlockId}
              />
              {hasActivity && (
                <Deferred>
                  <TakingsCard takings={dashboard.takings} />
                  <OccupancyCard occupancy={dashboard.occupancy} />
                </Deferred>
              )}
              <CounterBookingSheet
                booking={findCounterBooking(dashboard, openBlockId)}
                onClose={() => setOpenBlockId(null)}
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
