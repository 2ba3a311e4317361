import isEqual from 'fast-deep-equal';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Pitch} from '../../../../../../domain/rules/schedule';
import {IconButton} from '../../../../../components/Button/IconButton';
import {Card} from '../../../../../components/Card/Card';
import {TextField} from '../../../../../components/Input/TextField';
import {SectionTitle} from '../../../../../components/Text/SectionTitle';
import {toggleItem} from '../../../../../utils/helpers/toggleItem';
import {useSportLabel} from '../../../../../utils/hooks/Turf/useSports';
import {ChipField} from '../../components/ChipField';

interface PitchCardProps {
  pitch: Pitch;
  /** Counts from 1. */
  number: number;
  turfSports: string[];
  errors: Partial<Record<keyof Pitch, string>>;
  onChange(pitch: Pitch): void;
  onRemove?(pitch: Pitch): void;
}

/** Compares its props by value, because the form copies every pitch on each key press. */
export const PitchCard = memo(function PitchCardContent({
  pitch,
  number,
  turfSports,
  errors,
  onChange,
  onRemove,
}: PitchCardProps): ReactElement {
  const {t} = useTranslation();
  const getSportLabel = useSportLabel();
  const title = pitch.name.trim() || t('editor.pitches.defaultName', {number});
  const pitchSports = pitch.sports ?? turfSports;

  function toggleSport(sport: string): void {
    const sports = toggleItem(pitchSports, sport).filter(code =>
      turfSports.includes(code),
    );
    onChange({
      ...pitch,
      sports: sports.length === turfSports.length ? null : sports,
    });
  }

  return (
    <Card className="gap-3">
      {onRemove && (
        <View className="-my-2 -mr-2">
          <SectionTitle
            title={title}
            action={
              <IconButton
                icon={Trash}
                variant="plain"
                iconColor="danger"
                label={t('editor.removeNamed', {name: title})}
                onPress={() => onRemove(pitch)}
              />
            }
          />
        </View>
      )}
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TextField
            label={t('editor.pitches.name')}
            aria-label={t('editor.pitches.nameOf', {number})}
            value={pitch.name}
            error={errors.name}
            autoCapitalize="words"
            autoComplete="off"
            onChangeText={name => onChange({...pitch, name})}
          />
        </View>
        <View className="flex-1">
          <TextField
            label={t('editor.pitches.size')}
            aria-label={t('editor.pitches.sizeOf', {number})}
            placeholder={t('editor.optional')}
            hint={t('editor.pitches.sizeHint')}
            value={pitch.size ?? ''}
            error={errors.size}
            autoCorrect={false}
            onChangeText={size => onChange({...pitch, size: size || null})}
          />
        </View>
      </View>
      {(turfSports.length > 1 || !!pitch.sports) && (
        <ChipField
          isMultiSelect
          label={t('editor.pitches.sports', {name: title})}
          hint={
            pitchSports.length === 0 ? t('editor.pitches.noSports') : undefined
          }
          error={errors.sports}
          options={turfSports.map(value => ({
            value,
            label: getSportLabel(value),
          }))}
          selectedValues={pitchSports}
          onPress={toggleSport}
        />
      )}
    </Card>
  );
}, isEqual);
