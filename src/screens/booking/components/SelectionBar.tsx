import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  formatDayTimeRange,
  formatRupees,
} from '../../../../domain/rules/format';
import {MINUTE_MS} from '../../../../domain/rules/time';
import {Button, type ButtonProps} from '../../../components/Button/Button';
import {Chip} from '../../../components/Chip/Chip';
import {ChipRow} from '../../../components/Chip/ChipRow';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/Text/AppText';
import {formatDuration} from '../../../utils/helpers/formatDuration';
import type {QuotedRun, SlotPickerState} from '../hooks/useSlotPicker';

interface SelectionBarProps {
  picker: SlotPickerState;
  action: Pick<ButtonProps, 'label' | 'isLoading'> & {
    onPress(run: QuotedRun): void;
  };
  /** Disables the action, and is shown as the reason. */
  disabledReason: string | null;
}

function PitchChips({picker}: {picker: SlotPickerState}): ReactElement {
  const {turf, pitchQuotes, quotedRun} = picker;
  const hasOnePrice = pitchQuotes.every(
    ({amount}) => amount === quotedRun?.amount,
  );
  return (
    <ChipRow>
      {pitchQuotes.map(({pitchId, amount}) => {
        const pitch = turf?.pitches.find(({id}) => id === pitchId);
        const labelParts = [
          pitch?.name,
          pitch?.size,
          !hasOnePrice && formatRupees(amount),
        ];
        return (
          <Chip
            key={pitchId}
            label={labelParts.filter(Boolean).join(' · ')}
            isSelected={pitchId === quotedRun?.pitchId}
            onPress={() => picker.selectPitch(pitchId)}
          />
        );
      })}
    </ChipRow>
  );
}

function RunSummary({run}: {run: QuotedRun}): ReactElement {
  return (
    <>
      <AppText
        variant="heading"
        tone="violet"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatRupees(run.amount)}
        <AppText
          variant="small"
          tone="soft"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {` · ${formatDuration((run.end - run.start) / MINUTE_MS)}`}
        </AppText>
      </AppText>
      <AppText variant="small" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatDayTimeRange(run)}
      </AppText>
    </>
  );
}

function SelectionPrompt(): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <AppText variant="cardTitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('booking.selection.prompt')}
      </AppText>
      <AppText
        variant="small"
        tone="soft"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('booking.selection.promptHint')}
      </AppText>
    </>
  );
}

export function SelectionBar({
  picker,
  action,
  disabledReason,
}: SelectionBarProps): ReactElement {
  const {quotedRun} = picker;
  return (
    <>
      {picker.pitchQuotes.length > 1 && <PitchChips picker={picker} />}
      <View className="flex-row items-center gap-2">
        <View aria-live="polite" className="flex-1">
          {quotedRun ? <RunSummary run={quotedRun} /> : <SelectionPrompt />}
        </View>
        <Button
          {...action}
          isDisabled={!quotedRun || disabledReason !== null}
          onPress={() => quotedRun && action.onPress(quotedRun)}
          className="min-w-[32%]"
        />
      </View>
      {disabledReason !== null && (
        <AppText variant="small" tone="warning">
          {disabledReason}
        </AppText>
      )}
    </>
  );
}
