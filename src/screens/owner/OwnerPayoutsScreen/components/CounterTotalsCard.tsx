import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatRupees} from '../../../../../domain/rules/format';
import {Card} from '../../../../components/Card/Card';
import {MetricRow} from '../../../../components/Owner/MetricRow';
import {AppText} from '../../../../components/Text/AppText';
import type {PayoutTotals} from '../../../../utils/hooks/Owner/usePayouts';

export function CounterTotalsCard({
  counter: {cash, upi, unpaid},
}: Pick<PayoutTotals, 'counter'>): ReactNode {
  const {t} = useTranslation();
  return (
    cash + upi + unpaid > 0 && (
      <Card className="gap-3">
        <View>
          <AppText role="heading" variant="label">
            {t('payouts.counter.title')}
          </AppText>
          <AppText variant="small" tone="soft">
            {t('payouts.counter.hint')}
          </AppText>
        </View>
        <MetricRow
          metrics={[
            {
              label: t('calendar.counter.methods.cash'),
              value: formatRupees(cash),
            },
            {
              label: t('calendar.counter.methods.upi'),
              value: formatRupees(upi),
            },
            {
              label: t('payouts.counter.unpaid'),
              value: formatRupees(unpaid),
              tone: unpaid > 0 ? 'warning' : 'ink',
            },
          ]}
        />
      </Card>
    )
  );
}
