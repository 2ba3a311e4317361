import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {Dashboard} from '../../../../../domain/api/ownerReports';
import {formatRupees} from '../../../../../domain/rules/format';
import {Card} from '../../../../components/Card/Card';
import {Icon} from '../../../../components/Icon/Icon';
import {AppText} from '../../../../components/Text/AppText';
import {SourceBar, SourceLegend} from './SourceLegend';
import {AllPaidNotice, UnpaidSheet} from './UnpaidSheet';

interface TotalsCardProps extends Pick<Dashboard, 'upcoming' | 'toCollect'> {
  onCounterBookingPress(blockId: string): void;
}

export function TotalsCard({
  upcoming: {online, counter},
  toCollect,
  onCounterBookingPress,
}: TotalsCardProps): ReactElement {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card className="gap-3">
      <View>
        <AppText variant="label" tone="soft">
          {t('calendar.dashboard.upcoming', {
            count: online.count + counter.count,
          })}
        </AppText>
        <AppText variant="display">
          {formatRupees(online.amount + counter.amount)}
        </AppText>
        <SourceBar online={online.amount} counter={counter.amount} />
        <SourceLegend online={online.amount} counter={counter.amount} />
      </View>
      {toCollect.count > 0 ? (
        <Pressable
          role="button"
          onPress={() => setIsSheetOpen(true)}
          className="flex-row items-center gap-3 rounded-2xl bg-lime px-4 py-2.5 active:opacity-70">
          <View className="flex-1">
            <AppText variant="subheading" tone="onLime">
              {t('calendar.unpaid.total', {
                amount: formatRupees(toCollect.amount),
              })}
            </AppText>
            <AppText variant="small" tone="onLime">
              {t('calendar.unpaid.count', {count: toCollect.count})}
            </AppText>
          </View>
          <Icon glyph={ArrowRight2} size={18} color="onLime" />
        </Pressable>
      ) : (
        <AllPaidNotice />
      )}
      <UnpaidSheet
        isOpen={isSheetOpen}
        toCollect={toCollect}
        onPress={onCounterBookingPress}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
