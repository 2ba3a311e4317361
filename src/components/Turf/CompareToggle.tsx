import Add from 'iconsax-react-nativejs/dist/esm/Add';
import {t} from 'i18next';
import {memo, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {CheckGlyph} from '../Icon/glyphs';
import {Icon} from '../Icon/Icon';
import {AppText, COMPACT_FONT_SCALE} from '../Text/AppText';

interface CompareToggleProps {
  turfName: string;
  isSelected: boolean;
  onPress(): void;
  /** Layout classes only. */
  className: string;
}

const ComparePill = memo(function ComparePillContent({
  isSelected,
}: Pick<CompareToggleProps, 'isSelected'>): ReactElement {
  const tone = isSelected ? 'onLime' : 'white';
  return (
    <View
      className={`h-[30px] flex-row items-center gap-1 rounded-full pl-2 pr-3 ${isSelected ? 'bg-lime' : 'bg-night/70'}`}>
      <Icon glyph={isSelected ? CheckGlyph : Add} size={16} color={tone} />
      <AppText
        variant="small"
        tone={tone}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('common.turf.compare')}
      </AppText>
    </View>
  );
});

/** A small pill over a photo, padded to a full touch target. */
export function CompareToggle({
  turfName,
  isSelected,
  onPress,
  className,
}: CompareToggleProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('common.turf.compareNamed', {name: turfName})}
      onPress={onPress}
      className={`rounded-full p-2 active:opacity-70 ${className}`}>
      <ComparePill isSelected={isSelected} />
    </Pressable>
  );
}
