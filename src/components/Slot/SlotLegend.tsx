import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CheckGlyph} from '../Icon/glyphs';
import {Icon} from '../Icon/Icon';
import {AppText} from '../Text/AppText';
import {SLOT_APPEARANCES} from './slotAppearances';

const LEGEND_STATES = ['free', 'selected', 'held', 'booked'] as const;

export const SlotLegend = memo(function SlotLegendContent(): ReactElement {
  const {t} = useTranslation();
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1">
      {LEGEND_STATES.map(state => (
        <View key={state} className="flex-row items-center gap-1">
          <View
            className={`h-4 w-4 items-center justify-center rounded-[5px] border ${SLOT_APPEARANCES[state].classes}`}>
            {state === 'selected' && (
              <Icon glyph={CheckGlyph} size={12} color="onLime" />
            )}
          </View>
          <AppText variant="small" tone="soft">
            {t(`booking.slots.states.${state}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
});
