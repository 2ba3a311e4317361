import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {FreeTime} from '../../../../domain/api/turfs';
import {
  formatDay,
  formatDayTimeRange,
  formatRupees,
  formatTimeRange,
} from '../../../../domain/rules/format';
import {parseInterval} from '../../../../domain/rules/time';
import {Button} from '../../../components/Button/Button';
import {AppText} from '../../../components/Text/AppText';

interface RepeatTimeRowProps {
  freeTime: FreeTime;
  isLoading: boolean;
  isDisabled: boolean;
  onBook(): void;
}

export function RepeatTimeRow({
  freeTime,
  onBook,
  ...buttonState
}: RepeatTimeRowProps): ReactElement {
  const {t} = useTranslation();
  const run = parseInterval(freeTime);
  const amount = formatRupees(freeTime.amount);
  return (
    <View className="flex-row items-center gap-2 rounded-2xl bg-lime-tint py-2.5 pl-4 pr-2.5">
      <View className="flex-1">
        <AppText variant="label">{formatTimeRange(run)}</AppText>
        <AppText variant="small" tone="soft">
          {`${formatDay(run.start)} · `}
          <AppText variant="small" tone="violet">
            {amount}
          </AppText>
        </AppText>
      </View>
      <Button
        {...buttonState}
        isCompact
        label={t('organiser.again.book')}
        accessibilityLabel={t('organiser.again.bookTime', {
          time: formatDayTimeRange(run),
          amount,
        })}
        onPress={onBook}
      />
    </View>
  );
}
