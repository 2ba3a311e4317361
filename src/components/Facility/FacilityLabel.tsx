import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Facility} from '../../../domain/api/turfs';
import {FACILITY_GLYPHS} from '../Icon/facilityGlyphs';
import {Icon} from '../Icon/Icon';
import {AppText} from '../Text/AppText';

export function FacilityLabel({facility}: {facility: Facility}): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Icon glyph={FACILITY_GLYPHS[facility]} size={20} />
      <AppText className="shrink">{t(`common.facilities.${facility}`)}</AppText>
    </View>
  );
}
