import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Turf} from '../../../../../domain/api/turfs';
import {Icon, type Glyph} from '../../../../components/Icon/Icon';
import {AppText} from '../../../../components/Text/AppText';

interface CellAppearance extends Pick<
  ComponentProps<typeof AppText>,
  'variant' | 'tone'
> {
  /** An icon before the value. */
  mark?: ComponentProps<typeof Icon>;
}

export interface ComparisonAttribute {
  label: string;
  icon: Glyph;
  formatValue(turf: Turf): string;
  getAppearance?(turf: Turf): CellAppearance;
  /** The turfs with the highest score are highlighted, unless all scores are equal. */
  getScore?(turf: Turf): number;
}

export function ComparisonRow({
  turfs,
  attribute,
}: {
  turfs: Turf[];
  attribute: ComparisonAttribute;
}): ReactElement {
  const {t} = useTranslation();
  const {
    label,
    icon,
    formatValue,
    getAppearance,
    getScore = () => 0,
  } = attribute;
  const scores = turfs.map(getScore);
  const bestScore = new Set(scores).size > 1 ? Math.max(...scores) : null;
  return (
    <View role="group" aria-label={label} className="gap-1 py-2">
      <View className="flex-row items-center gap-1.5 px-2">
        <Icon glyph={icon} size={16} color="soft" />
        <AppText variant="small" tone="soft" className="shrink">
          {label}
        </AppText>
      </View>
      <View role="list" className="flex-row gap-1">
        {turfs.map(turf => {
          const value = formatValue(turf);
          const isBest = getScore(turf) === bestScore;
          const {mark, variant, tone} = getAppearance?.(turf) ?? {};
          return (
            <View
              key={turf.id}
              accessible
              role="listitem"
              aria-label={t(
                isBest
                  ? 'discovery.compare.bestCell'
                  : 'discovery.compare.cell',
                {name: turf.name, value},
              )}
              className="flex-1">
              <View
                className={`flex-row items-center gap-1 rounded-xl px-2 py-1 ${isBest ? 'bg-lime-tint' : ''}`}>
                {mark && <Icon {...mark} size={16} />}
                <AppText variant={variant} tone={tone} className="shrink">
                  {value}
                </AppText>
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}
