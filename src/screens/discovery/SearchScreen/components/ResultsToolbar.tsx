import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import Sort from 'iconsax-react-nativejs/dist/esm/Sort';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../../components/Button/Button';
import {SegmentedControl} from '../../../../components/Control/SegmentedControl';
import {Field} from '../../../../components/Input/Field';
import {Sheet} from '../../../../components/Sheet/Sheet';
import {
  RADIUS_OPTIONS_KM,
  SORT_OPTIONS,
  updateFilters,
  type SearchFilters,
} from '../../../../store/searchStore';
import {getSearchRadiusKm} from '../../../../utils/helpers/searchQuery';
import {PlaceSuggestion} from '../../components/PlaceSuggestion';

interface ResultsToolbarProps {
  filters: SearchFilters;
  onOpenMap(): void;
}

/** The controls that apply to the list only: its order, its radius and the switch to the map. */
export function ResultsToolbar({
  filters,
  onOpenMap,
}: ResultsToolbarProps): ReactElement {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const summary = t(`discovery.sort.summary.${filters.sort}`, {
    radiusKm: getSearchRadiusKm(filters),
  });
  return (
    <View className="gap-3 pb-3">
      {filters.text !== '' && <PlaceSuggestion text={filters.text} />}
      <View className="flex-row items-center justify-between">
        <Button
          isCompact
          variant="text"
          icon={Sort}
          className="-ml-4 shrink"
          label={summary}
          accessibilityLabel={`${t('discovery.sort.title')}: ${summary}`}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          isCompact
          variant="accent"
          icon={Map1}
          label={t('discovery.search.map')}
          onPress={onOpenMap}
        />
      </View>
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('discovery.sort.title')}
        footer={
          <Button label={t('discovery.filters.apply')} onPress={closeSheet} />
        }>
        <Field label={t('discovery.sort.order')}>
          <SegmentedControl
            label={t('discovery.sort.order')}
            options={SORT_OPTIONS.map(sort => ({
              value: sort,
              label: t(`discovery.attributes.${sort}`),
            }))}
            value={filters.sort}
            onChange={sort => updateFilters({sort})}
          />
        </Field>
        {filters.text === '' && (
          <Field label={t('discovery.sort.radius')}>
            <SegmentedControl
              label={t('discovery.sort.radius')}
              options={RADIUS_OPTIONS_KM.map(radiusKm => ({
                value: radiusKm,
                label: t('discovery.sort.kilometres', {radiusKm}),
              }))}
              value={filters.radiusKm}
              onChange={radiusKm => updateFilters({radiusKm})}
            />
          </Field>
        )}
      </Sheet>
    </View>
  );
}
