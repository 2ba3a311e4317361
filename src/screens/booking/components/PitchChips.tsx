import {memo, type ReactElement} from 'react';
import {formatRupees} from '../../../../domain/rules/format';
import {Chip} from '../../../components/Chip/Chip';
import {ChipRow} from '../../../components/Chip/ChipRow';
import {joinDetails} from '../../../utils/helpers/joinText';
import type {SlotPickerState} from '../hooks/useSlotPicker';

interface PitchChipProps {
  pitchId: string;
  label: string;
  isSelected: boolean;
  onSelect(pitchId: string): void;
}

const PitchChip = memo(function PitchChipContent({
  pitchId,
  onSelect,
  ...chipProps
}: PitchChipProps): ReactElement {
  return <Chip {...chipProps} onPress={() => onSelect(pitchId)} />;
});

export function PitchChips({picker}: {picker: SlotPickerState}): ReactElement {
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
          <PitchChip
            key={pitchId}
            pitchId={pitchId}
            label={joinDetails(labelParts)}
            isSelected={pitchId === quotedRun?.pitchId}
            onSelect={picker.selectPitch}
          />
        );
      })}
    </ChipRow>
  );
}
