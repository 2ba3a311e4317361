import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FACILITIES} from '../../../../domain/api/turfs';
import {Button} from '../../../components/Button/Button';
import {Chip} from '../../../components/Chip/Chip';
import {FACILITY_GLYPHS} from '../../../components/Icon/facilityGlyphs';
import {Field} from '../../../components/Input/Field';
import {Sheet} from '../../../components/Sheet/Sheet';
import {
  clearFilters,
  updateFilters,
  useSearchStore,
} from '../../../store/searchStore';
import {toggleItem} from '../../../utils/helpers/toggleItem';
import {SportFilterChips} from './SportFilterChips';
import {TimeFilters} from './TimeFilters';

interface FilterSheetProps {
  isOpen: boolean;
  onClose(): void;
}

/** Each change applies at once, so closing the sheet loses nothing. */
export function FilterSheet({isOpen, onClose}: FilterSheetProps): ReactElement {
  const {t} = useTranslation();
  const {text, facilities} = useSearchStore();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('discovery.filters.title')}
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="tonal"
            label={t('discovery.filters.reset')}
            onPress={() => clearFilters({text})}
          />
          <Button
            className="flex-1"
            label={t('discovery.filters.apply')}
            onPress={onClose}
          />
        </View>
      }>
      <TimeFilters />
      <Field label={t('discovery.filters.sport')}>
        <View className="flex-row flex-wrap gap-2">
          <SportFilterChips />
        </View>
      </Field>
      <Field label={t('discovery.filters.facilities')}>
        <View className="flex-row flex-wrap gap-2">
          {FACILITIES.map(facility => (
            <Chip
              key={facility}
              isMultiSelect
              label={t(`common.facilities.${facility}`)}
              icon={FACILITY_GLYPHS[facility]}
              isSelected={facilities.includes(facility)}
              onPress={() =>
                updateFilters({facilities: toggleItem(facilities, facility)})
              }
            />
          ))}
        </View>
      </Field>
    </Sheet>
  );
}
