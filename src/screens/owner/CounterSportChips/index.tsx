import type {ReactNode} from 'react';
import {Chip} from '../../../components/Chip/Chip';
import {ChipRow} from '../../../components/Chip/ChipRow';
import {getSportGlyph} from '../../../components/Icon/sportGlyphs';
import {useSportLabel} from '../../../utils/hooks/Turf/useSports';

interface CounterSportChipsProps {
  sports: string[];
  sport: string | undefined;
  onChange(sport: string): void;
}

/** Renders nothing unless there is a choice. */
export function CounterSportChips({
  sports,
  sport,
  onChange,
}: CounterSportChipsProps): ReactNode {
  const getSportLabel = useSportLabel();
  return (
    sports.length > 1 && (
      <ChipRow>
        {sports.map(code => (
          <Chip
            key={code}
            label={getSportLabel(code)}
            icon={getSportGlyph(code)}
            isSelected={code === sport}
            onPress={() => onChange(code)}
          />
        ))}
      </ChipRow>
    )
  );
}
