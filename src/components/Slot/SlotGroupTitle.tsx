import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import LampOn from 'iconsax-react-nativejs/dist/esm/LampOn';
import Sun1 from 'iconsax-react-nativejs/dist/esm/Sun1';
import SunFog from 'iconsax-react-nativejs/dist/esm/SunFog';
import {t} from 'i18next';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {formatDay} from '../../../domain/rules/format';
import {Badge} from '../Badge/Badge';
import {Icon, type Glyph} from '../Icon/Icon';
import {AppText} from '../Text/AppText';
import type {DayPeriod, SlotGroup} from './slotGroups';

const PERIOD_GLYPHS: Record<DayPeriod, Glyph> = {
  morning: SunFog,
  afternoon: Sun1,
  evening: LampOn,
  night: Moon,
  afterMidnight: Moon,
};

interface SlotGroupTitleProps {
  group: SlotGroup;
  isDateShown: boolean;
}

export const SlotGroupTitle = memo(function SlotGroupTitleContent({
  group,
  isDateShown,
}: SlotGroupTitleProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Icon glyph={PERIOD_GLYPHS[group.period]} size={18} color="soft" />
      <AppText role="heading" variant="label">
        {t(`booking.slots.periods.${group.period}`)}
      </AppText>
      {isDateShown && <Badge tone="violet" label={formatDay(group.dayStart)} />}
    </View>
  );
});
