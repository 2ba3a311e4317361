import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button/Button';
import {IconButton} from '../../../components/Button/IconButton';
import {CloseGlyph} from '../../../components/Icon/glyphs';
import {MIN_COMPARED_TURFS} from '../compareLimits';

interface CompareBarProps {
  turfIds: string[];
  onClear(): void;
}

export function CompareBar({turfIds, onClear}: CompareBarProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canCompare = turfIds.length >= MIN_COMPARED_TURFS;
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={CloseGlyph}
        variant="tonal"
        label={t('discovery.compare.clear')}
        onPress={onClear}
      />
      <Button
        className="flex-1"
        label={
          canCompare
            ? t('discovery.compare.open', {turfCount: turfIds.length})
            : t('discovery.compare.pickAnother')
        }
        isDisabled={!canCompare}
        onPress={() => navigation.navigate('Compare', {turfIds})}
      />
    </View>
  );
}
