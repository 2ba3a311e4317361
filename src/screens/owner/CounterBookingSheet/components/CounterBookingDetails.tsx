import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatRupees} from '../../../../../domain/rules/format';
import {parseInterval} from '../../../../../domain/rules/time';
import {Divider} from '../../../../components/List/Divider';
import {ListRow} from '../../../../components/List/ListRow';
import {ContactRow} from '../../../../components/Owner/ContactRow';
import {MetricRow} from '../../../../components/Owner/MetricRow';
import {
  getAmountDue,
  type CounterBooking,
} from '../../../../utils/helpers/blocks';
import {joinDetails} from '../../../../utils/helpers/joinText';
import {formatPeriod} from '../../../../utils/helpers/ownerLabels';
import {useSportLabel} from '../../../../utils/hooks/Turf/useSports';

export function CounterBookingDetails({
  booking,
}: {
  booking: CounterBooking;
}): ReactElement {
  const {t} = useTranslation();
  const getSportLabel = useSportLabel();
  const {customerName, customerPhone, sport, seriesId, amount, paidAmount} =
    booking.counter;
  const amountDue = getAmountDue(booking);
  const details = [
    booking.pitchName,
    sport && getSportLabel(sport),
    seriesId && t('calendar.repeat.weekly'),
  ];
  return (
    <>
      <View>
        <ContactRow name={customerName} phone={customerPhone} />
        <Divider />
        <ListRow
          icon={Calendar}
          title={formatPeriod(parseInterval(booking))}
          description={joinDetails(details)}
        />
      </View>
      <MetricRow
        metrics={[
          {
            label: t('calendar.counter.price'),
            value: formatRupees(amount),
            tone: 'violet',
          },
          {label: t('calendar.counter.paid'), value: formatRupees(paidAmount)},
          {
            label: t('calendar.counter.due'),
            value: formatRupees(amountDue),
            tone: amountDue > 0 ? 'warning' : 'success',
          },
        ]}
      />
    </>
  );
}
