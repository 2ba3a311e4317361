import Add from 'iconsax-react-nativejs/dist/esm/Add';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Dashboard} from '../../../../domain/api/ownerReports';
import {Button} from '../../../components/Button/Button';
import {NotificationsButton} from '../../../components/Button/NotificationsButton';
import {Screen} from '../../../components/Screen/Screen';
import {QueryView} from '../../../components/State/QueryView';
import {SectionTitle} from '../../../components/Text/SectionTitle';
import type {TabScreenProps} from '../../../models/navigation';
import {
  isCounterBooking,
  type CounterBooking,
} from '../../../utils/helpers/blocks';
import {useUnreadCount} from '../../../utils/hooks/Notification/useNotifications';
import {useDashboard} from '../../../utils/hooks/Owner/useDashboard';
import {BookingCodeSearch} from '../BookingCodeSearch';
import {CounterBookingSheet} from '../CounterBookingSheet';
import {OccupancyCard} from './components/OccupancyCard';
import {TakingsCard} from './components/TakingsCard';
import {TotalsCard} from './components/TotalsCard';
import {TurfDayCard} from './components/TurfDayCard';
import {Welcome} from './components/Welcome';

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
function hasTradingActivity({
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
  const unreadCount = useUnreadCount();
  const [openBlockId, setOpenBlockId] = useState<string | null>(null);
  const hasActivity = !!query.data && hasTradingActivity(query.data);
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
            <Welcome onAddTurf={addTurf} />
          ) : (
            <>
              {hasActivity && (
                <TotalsCard
                  {...dashboard}
                  onCounterBookingPress={setOpenBlockId}
                />
              )}
              <SectionTitle
                title={t(
                  hasActivity ? 'common.today' : 'calendar.header.turfs',
                )}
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
              {dashboard.turfs.map(turf => (
                <TurfDayCard
                  key={turf.id}
                  turf={turf}
                  onCounterBookingPress={setOpenBlockId}
                />
              ))}
              {hasActivity && <TakingsCard takings={dashboard.takings} />}
              {hasActivity && <OccupancyCard occupancy={dashboard.occupancy} />}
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
