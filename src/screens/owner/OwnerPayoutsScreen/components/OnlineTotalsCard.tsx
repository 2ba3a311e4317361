import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatRupees} from '../../../../../domain/rules/format';
import {MetricRow} from '../../../../components/Owner/MetricRow';
import {AppText} from '../../../../components/Text/AppText';
import type {
  DateRange,
  PayoutTotals,
} from '../../../../utils/hooks/Owner/usePayouts';
import {formatDateRange} from '../utils/dateRanges';

interface OnlineTotalsCardProps {
  totals: PayoutTotals;
  range: DateRange | null;
}

export function OnlineTotalsCard({
  totals,
  range,
}: OnlineTotalsCardProps): ReactElement {
  const {t} = useTranslation();
  const due = formatRupees(totals.due);
  return (
    <View className="gap-3 rounded-card bg-lime p-2">
      <View className="px-4 pt-3">
        <View
          accessible
          role="group"
          aria-label={`${t('payouts.due')}: ${due}`}>
          <AppText variant="label" tone="onLime">
            {t('payouts.due')}
          </AppText>
          <AppText variant="display" tone="onLime">
            {due}
          </AppText>
        </View>
        <AppText variant="small" tone="onLime">
          {t('payouts.dueHint')}
        </AppText>
        {range && (
          <AppText variant="small" tone="onLime">
            {formatDateRange(range)}
          </AppText>
        )}
      </View>
      <MetricRow
        metrics={[
          {
            label: t('payouts.statuses.upcoming'),
            value: formatRupees(totals.upcoming),
            tone: 'violet',
          },
          {
            label: t('payouts.statuses.paid'),
            value: formatRupees(totals.paid),
            tone: 'success',
          },
        ]}
      />
    </View>
  );
}
