import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {OwnerTurf} from '../../../../../domain/api/ownerTurfs';
import {DAY_MINUTES} from '../../../../../domain/rules/time';
import {Chip} from '../../../../components/Chip/Chip';
import {ChipRow} from '../../../../components/Chip/ChipRow';
import {Stepper} from '../../../../components/Control/Stepper';
import {DateField} from '../../../../components/Picker/DateField';
import {TimeField} from '../../../../components/Picker/TimeField';
import {formatDuration} from '../../../../utils/helpers/formatDuration';
import {SportChips} from '../../../components/SportChips';
import type {MoveDraft} from '../hooks/useMoveDraft';

interface MoveFieldsProps {
  turf: OwnerTurf;
  draft: MoveDraft;
}

export function MoveFields({turf, draft}: MoveFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {changeFields} = draft;
  return (
    <>
      <View className="flex-row gap-2">
        <View className="flex-[6]">
          <DateField
            label={t('calendar.move.day')}
            value={draft.date}
            onChange={date => changeFields({date})}
          />
        </View>
        <View className="flex-[5]">
          <TimeField
            label={t('calendar.move.start')}
            value={draft.clock}
            onChange={clock => changeFields({clock})}
          />
        </View>
      </View>
      <Stepper
        label={t('calendar.move.length')}
        value={draft.durationMinutes}
        valueText={formatDuration(draft.durationMinutes)}
        min={turf.slotMinutes}
        max={DAY_MINUTES}
        step={turf.slotMinutes}
        onChange={durationMinutes => changeFields({durationMinutes})}
      />
      {turf.pitches.some(({id}) => id !== draft.pitchId) && (
        <ChipRow>
          {turf.pitches.map(({id, name}) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === draft.pitchId}
              onPress={() => changeFields({pitchId: id})}
            />
          ))}
        </ChipRow>
      )}
      {draft.sports.length > 1 && (
        <SportChips
          sports={draft.sports}
          value={draft.sport}
          onChange={sport => changeFields({sport})}
        />
      )}
    </>
  );
}
