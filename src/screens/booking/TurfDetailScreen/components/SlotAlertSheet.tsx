import {useNavigation} from '@react-navigation/native';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Turf} from '../../../../../domain/api/turfs';
import {formatDayTimeRange} from '../../../../../domain/rules/format';
import {findSlotRun} from '../../../../../domain/rules/slots';
import {
  MINUTE_MS,
  toIsoRange,
  type Interval,
} from '../../../../../domain/rules/time';
import {Button} from '../../../../components/Button/Button';
import {Chip} from '../../../../components/Chip/Chip';
import {ErrorNotice} from '../../../../components/Notice/ErrorNotice';
import {Sheet} from '../../../../components/Sheet/Sheet';
import {AppText} from '../../../../components/Text/AppText';
import {showToast} from '../../../../utils/helpers/toast';
import {formatDuration} from '../../../../utils/helpers/formatDuration';
import {useCreateSlotAlert} from '../../../../utils/hooks/SlotAlert/useSlotAlerts';

const OPTION_MINUTES = [30, 60, 90, 120, 180];
const DEFAULT_MINUTES = 60;

interface SlotAlertSheetProps {
  turf: Turf;
  sport: string;
  /** The start of the taken slot. Null closes the sheet. */
  start: number | null;
  onClose(): void;
}

/** The durations from `start` that are whole slots within the opening hours. */
function listOptions(
  turf: Turf,
  start: number,
): {minutes: number; run: Interval}[] {
  return OPTION_MINUTES.map(minutes => ({
    minutes,
    run: {start, end: start + minutes * MINUTE_MS},
  })).filter(({run}) => findSlotRun(turf, run));
}

export const SlotAlertSheet = memo(function SlotAlertSheetContent({
  turf,
  sport,
  start,
  onClose,
}: SlotAlertSheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const createMutation = useCreateSlotAlert();
  const [selectedMinutes, setSelectedMinutes] = useState(DEFAULT_MINUTES);
  const options = start === null ? [] : listOptions(turf, start);
  const selected =
    options.find(({minutes}) => minutes === selectedMinutes) ?? options[0];

  function closeSheet(): void {
    createMutation.reset();
    onClose();
  }

  function createAlert(run: Interval): void {
    createMutation.mutate(
      {turfId: turf.id, sport, ...toIsoRange(run)},
      {
        onSuccess: () => {
          closeSheet();
          showToast(
            'success',
            t('booking.alert.created'),
            formatDayTimeRange(run),
          );
        },
      },
    );
  }

  function openAlerts(): void {
    closeSheet();
    navigation.navigate('SlotAlerts');
  }

  return (
    <Sheet
      isOpen={selected !== undefined}
      onClose={closeSheet}
      title={t('booking.alert.title')}
      footer={
        <>
          <Button
            label={t('booking.alert.create')}
            isLoading={createMutation.isPending}
            onPress={() => selected && createAlert(selected.run)}
          />
          <Button
            variant="text"
            isCompact
            label={t('booking.alert.seeAll')}
            onPress={openAlerts}
          />
        </>
      }>
      <AppText tone="soft">{t('booking.alert.message')}</AppText>
      <AppText variant="cardTitle">
        {selected && formatDayTimeRange(selected.run)}
      </AppText>
      <View
        role="radiogroup"
        aria-label={t('booking.alert.duration')}
        className="flex-row flex-wrap gap-2">
        {options.map(({minutes}) => (
          <Chip
            key={minutes}
            label={formatDuration(minutes)}
            isSelected={minutes === selected?.minutes}
            onPress={() => setSelectedMinutes(minutes)}
            className="min-w-[26%] grow"
          />
        ))}
      </View>
      <ErrorNotice error={createMutation.error} />
    </Sheet>
  );
});
