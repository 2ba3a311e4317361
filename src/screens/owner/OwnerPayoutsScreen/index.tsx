import ExportCurve from 'iconsax-react-nativejs/dist/esm/ExportCurve';
import Wallet3 from 'iconsax-react-nativejs/dist/esm/Wallet3';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button/Button';
import {PagedList} from '../../../components/List/PagedList';
import {Screen} from '../../../components/Screen/Screen';
import {EmptyState} from '../../../components/State/EmptyState';
import {SectionTitle} from '../../../components/Text/SectionTitle';
import type {TabScreenProps} from '../../../models/navigation';
import {useExportPayouts} from '../../../utils/hooks/Owner/useExportPayouts';
import {usePayouts} from '../../../utils/hooks/Owner/usePayouts';
import {PayoutAccount} from '../components/PayoutAccount';
import {CounterTotalsCard} from './components/CounterTotalsCard';
import {OnlineTotalsCard} from './components/OnlineTotalsCard';
import {PayoutLineCard} from './components/PayoutLineCard';
import {RangePicker, type RangeSelection} from './components/RangePicker';

const ALL_DATES: RangeSelection = {preset: 'all', range: null};

export function OwnerPayoutsScreen({
  navigation,
}: TabScreenProps<'OwnerPayouts'>): ReactElement {
  const {t} = useTranslation();
  const [selection, setSelection] = useState(ALL_DATES);
  const {range} = selection;
  const {linesQuery, totals} = usePayouts(range);
  const csvExport = useExportPayouts();
  const hasLines = !!linesQuery.data?.length;
  return (
    <Screen
      isScrollable={false}
      title={t('common.tabs.OwnerPayouts')}
      headerRight={
        <Button
          label={t('payouts.export')}
          icon={ExportCurve}
          variant="tonal"
          isCompact
          isDisabled={!hasLines}
          isLoading={csvExport.isPending}
          onPress={() => csvExport.mutate(range)}
        />
      }>
      <RangePicker selection={selection} onChange={setSelection} />
      <PagedList
        query={linesQuery}
        scrollResetKey={JSON.stringify(range)}
        header={
          totals && (
            <View className="gap-3 pb-3">
              {hasLines && <OnlineTotalsCard totals={totals} range={range} />}
              <PayoutAccount />
              <CounterTotalsCard counter={totals.counter} />
              {hasLines && <SectionTitle title={t('payouts.lines')} />}
            </View>
          )
        }
        renderItem={({item}) => (
          <PayoutLineCard
            line={item}
            onPress={() =>
              navigation.navigate('OwnerBooking', {bookingId: item.bookingId})
            }
          />
        )}
        empty={
          <EmptyState
            icon={Wallet3}
            title={t('payouts.empty.title')}
            message={t(
              range ? 'payouts.empty.rangeMessage' : 'payouts.empty.message',
            )}
            action={
              range
                ? {
                    label: t('payouts.empty.showAll'),
                    onPress: () => setSelection(ALL_DATES),
                  }
                : {
                    label: t('payouts.empty.openDashboard'),
                    onPress: () => navigation.navigate('OwnerDashboard'),
                  }
            }
          />
        }
      />
    </Screen>
  );
}
