import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {
  formatDayTimeRange,
  formatRupees,
} from '../../../../domain/rules/format';
import {getDurationMinutes} from '../../../../domain/rules/time';
import {Button, type ButtonProps} from '../../../components/Button/Button';
import {Deferred} from '../../../components/State/Deferred';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/Text/AppText';
import {formatDuration} from '../../../utils/helpers/formatDuration';
import type {QuotedRun, SlotPickerState} from '../hooks/useSlotPicker';
import {PitchChips} from './PitchChips';

interface SelectionBarProps {
  picker: SlotPickerState;
  action: Pick<ButtonProps, 'label' | 'isLoading'> & {
    onPress(run: QuotedRun): void;
  };
  /** Disables the action, and is shown as the reason. */
  disabledReason: string | null;
  /** For a screen on which the grid can be out of view. */
  onShowGrid?(): void;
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
          {` · ${formatDuration(getDurationMinutes(run))}`}
        </AppText>
      </AppText>
      <AppText variant="small" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatDayTimeRange(run)}
      </AppText>
    </>
  );
}

function SelectionPrompt({
  onShowGrid,
}: Pick<SelectionBarProps, 'onShowGrid'>): ReactElement {
  const {t} = useTranslation();
  const title = (
    <AppText variant="cardTitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {t('booking.selection.prompt')}
    </AppText>
  );
  if (!onShowGrid) {
    return title;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onShowGrid()}
      className="min-h-11 justify-center active:opacity-70">
      {title}
      <AppText
        variant="small"
        tone="violet"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('booking.selection.showGrid')}
      </AppText>
    </Pressable>
  );
}

export function SelectionBar({
  picker,
  action,
  disabledReason,
  onShowGrid,
}: SelectionBarProps): ReactElement {
  const {quotedRun} = picker;
  return (
    <>
      {picker.pitchQuotes.length > 1 && (
        <Deferred>
          <PitchChips picker={picker} />
        </Deferred>
      )}
      <View className="flex-row items-center gap-2">
        <View aria-live="polite" className="flex-1">
          {quotedRun ? (
            <RunSummary run={quotedRun} />
          ) : (
            <SelectionPrompt onShowGrid={onShowGrid} />
          )}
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
