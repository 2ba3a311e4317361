import {memo, type ReactElement} from 'react';
import {Chip} from '../../components/Chip/Chip';
import {ChipRow} from '../../components/Chip/ChipRow';
import {getSportGlyph} from '../../components/Icon/sportGlyphs';
import {useSportLabel} from '../../utils/hooks/Turf/useSports';

interface SportChipsProps {
  sports: string[];
  value: string | undefined;
  onChange(sport: string): void;
}

export const SportChips = memo(function SportChipsContent({
  sports,
  value,
  onChange,
}: SportChipsProps): ReactElement {
  const getSportLabel = useSportLabel();
  return (
    <ChipRow>
      {sports.map(sport => (
        <Chip
          key={sport}
          label={getSportLabel(sport)}
          icon={getSportGlyph(sport)}
          isSelected={sport === value}
          onPress={() => onChange(sport)}
        />
      ))}
    </ChipRow>
  );
});
