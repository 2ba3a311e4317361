import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Dashboard} from '../../../../../domain/api/ownerReports';
import {formatDayTime, formatRupees} from '../../../../../domain/rules/format';
import {Icon} from '../../../../components/Icon/Icon';
import {ListRow} from '../../../../components/List/ListRow';
import {Notice} from '../../../../components/Notice/Notice';
import {Sheet} from '../../../../components/Sheet/Sheet';
import {AppText} from '../../../../components/Text/AppText';
import {getAmountDue, isCounterBooking} from '../../../../utils/helpers/blocks';

export function AllPaidNotice(): ReactElement {
  const {t} = useTranslation();
  return <Notice icon={TickCircle} message={t('calendar.unpaid.none')} />;
}

interface UnpaidSheetProps extends Pick<Dashboard, 'toCollect'> {
  isOpen: boolean;
  onPress(blockId: string): void;
  onClose(): void;
}

export function UnpaidSheet({
  isOpen,
  toCollect: {count, amount, counterBookings},
  onPress,
  onClose,
}: UnpaidSheetProps): ReactElement {
  const {t} = useTranslation();
  const hiddenCount = count - counterBookings.length;
  return (
    <Sheet
      isOpen={isOpen}
      title={t('calendar.unpaid.total', {amount: formatRupees(amount)})}
      onClose={onClose}>
      {count === 0 ? (
        <AllPaidNotice />
      ) : (
        <View>
          <AppText tone="soft" className="pb-2">
            {t('calendar.unpaid.hint')}
          </AppText>
          {counterBookings.filter(isCounterBooking).map(booking => (
            <ListRow
              key={booking.id}
              title={booking.counter.customerName}
              description={`${formatDayTime(Date.parse(booking.start))} · ${booking.pitchName}`}
              trailing={
                <View className="flex-row items-center gap-1">
                  <AppText variant="cardTitle" tone="warning">
                    {formatRupees(getAmountDue(booking))}
                  </AppText>
                  <Icon glyph={ArrowRight2} size={18} color="soft" />
                </View>
              }
              onPress={() => onPress(booking.id)}
            />
          ))}
        </View>
      )}
      {hiddenCount > 0 && (
        <Notice message={t('calendar.unpaid.more', {count: hiddenCount})} />
      )}
    </Sheet>
  );
}
