import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PayoutLine} from '../../../../../domain/api/ownerReports';
import {
  formatDay,
  formatDayTimeRange,
  formatRupees,
} from '../../../../../domain/rules/format';
import {parseInterval} from '../../../../../domain/rules/time';
import {Badge} from '../../../../components/Badge/Badge';
import type {Tint} from '../../../../components/Badge/tints';
import {Card} from '../../../../components/Card/Card';
import {Divider} from '../../../../components/List/Divider';
import {AppText} from '../../../../components/Text/AppText';
import {joinLines} from '../../../../utils/helpers/joinText';

const STATUS_TONES: Record<PayoutLine['status'], Tint> = {
  due: 'lime',
  upcoming: 'violet',
  paid: 'success',
  refunded: 'neutral',
};

interface PayoutLineCardProps {
  line: PayoutLine;
  onPress(): void;
}

export function PayoutLineCard({
  line,
  onPress,
}: PayoutLineCardProps): ReactElement {
  const {t} = useTranslation();
  const notes = joinLines([
    line.refundedAmount > 0 &&
      t('payouts.refundNote', {
        paid: formatRupees(line.paidAmount),
        refunded: formatRupees(line.refundedAmount),
      }),
    line.payout &&
      t('payouts.payoutNote', {
        day: formatDay(Date.parse(line.payout.paidAt)),
        reference: line.payout.reference,
      }),
  ]);
  return (
    <Card onPress={onPress} isPadded={false} className="gap-2 px-4 py-3">
      <View>
        <View className="flex-row items-center gap-3">
          <AppText variant="label" numberOfLines={1} className="flex-1">
            {line.playerName || t('calendar.unnamedPlayer')}
          </AppText>
          <AppText variant="cardTitle" tone={line.amount > 0 ? 'ink' : 'soft'}>
            {formatRupees(line.amount)}
          </AppText>
        </View>
        <AppText variant="small" tone="soft">
          {formatDayTimeRange(parseInterval(line))}
        </AppText>
        <View className="flex-row items-center gap-3">
          <AppText
            variant="small"
            tone="soft"
            numberOfLines={1}
            className="flex-1">
            {line.code} · {line.turfName}
          </AppText>
          <Badge
            label={t(`payouts.statuses.${line.status}`)}
            tone={STATUS_TONES[line.status]}
          />
        </View>
      </View>
      {notes !== '' && (
        <>
          <Divider />
          <AppText variant="small" tone="soft">
            {notes}
          </AppText>
        </>
      )}
    </Card>
  );
}
