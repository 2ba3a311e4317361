import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatRupees} from '../../../../../domain/rules/format';
import {Card} from '../../../../components/Card/Card';
import {FigureRow} from '../../../../components/Owner/FigureRow';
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
    <Card className="gap-3">
      <View>
        <View
          accessible
          role="group"
          aria-label={`${t('payouts.due')}: ${due}`}>
          <AppText variant="label" tone="soft">
            {t('payouts.due')}
          </AppText>
          <AppText variant="display">{due}</AppText>
        </View>
        <AppText variant="small" tone="soft">
          {t('payouts.dueHint')}
        </AppText>
        {range && <AppText variant="small">{formatDateRange(range)}</AppText>}
      </View>
      <FigureRow
        figures={[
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
    </Card>
  );
}
