import CalendarRemove from 'iconsax-react-nativejs/dist/esm/CalendarRemove';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Maximize3 from 'iconsax-react-nativejs/dist/esm/Maximize3';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Wallet3 from 'iconsax-react-nativejs/dist/esm/Wallet3';
import {useTranslation} from 'react-i18next';
import {FACILITIES, type Turf} from '../../../../../domain/api/turfs';
import {formatDistance, formatRupees} from '../../../../../domain/rules/format';
import {getDistanceKm} from '../../../../../domain/rules/geo';
import {getBasePrice} from '../../../../../domain/rules/price';
import {FACILITY_GLYPHS} from '../../../../components/Icon/facilityGlyphs';
import {
  CheckGlyph,
  CloseGlyph,
  StarGlyph,
} from '../../../../components/Icon/glyphs';
import {useOrigin} from '../../../../utils/hooks/Place/useOrigin';
import {useSportLabel} from '../../../../utils/hooks/Turf/useSports';
import type {ComparisonAttribute} from '../components/ComparisonRow';

/** The rows of the comparison. Prices are for `sport`, or else each turf's lowest. */
export function useComparisonAttributes(
  sport: string | undefined,
): ComparisonAttribute[] {
  const {t} = useTranslation();
  const origin = useOrigin();
  const getSportLabel = useSportLabel();

  const formatPitches = ({pitches}: Turf): string =>
    [
      t('discovery.compare.pitchCount', {count: pitches.length}),
      ...new Set(pitches.flatMap(pitch => pitch.size || [])),
    ].join('\n');

  const attributes: (ComparisonAttribute | undefined)[] = [
    {
      label: sport
        ? t('discovery.compare.sportPrice', {sport: getSportLabel(sport)})
        : t('discovery.compare.lowestPrice'),
      icon: Wallet3,
      getAppearance: () => ({variant: 'cardTitle', tone: 'violet'}),
      formatValue: turf => formatRupees(getBasePrice(turf, sport)),
      getScore: turf => -getBasePrice(turf, sport),
    },
    {
      label: t('discovery.attributes.rating'),
      icon: StarGlyph,
      getAppearance: () => ({variant: 'label'}),
      formatValue: turf =>
        turf.ratingCount > 0
          ? `${turf.ratingAvg.toFixed(1)} (${turf.ratingCount})`
          : t('common.rating.new'),
      getScore: turf => Number(turf.ratingAvg.toFixed(1)),
    },
    origin && {
      label: t('discovery.attributes.distance'),
      icon: Routing,
      getAppearance: () => ({variant: 'label'}),
      formatValue: turf => formatDistance(getDistanceKm(origin, turf)),
      getScore: turf => -getDistanceKm(origin, turf),
    },
    ...FACILITIES.map((facility): ComparisonAttribute => ({
      label: t(`common.facilities.${facility}`),
      icon: FACILITY_GLYPHS[facility],
      getAppearance: turf =>
        turf.facilities.includes(facility)
          ? {mark: {glyph: CheckGlyph, color: 'success'}}
          : {mark: {glyph: CloseGlyph, color: 'soft'}, tone: 'soft'},
      formatValue: turf =>
        t(
          turf.facilities.includes(facility)
            ? 'discovery.compare.yes'
            : 'discovery.compare.no',
        ),
      getScore: turf => Number(turf.facilities.includes(facility)),
    })),
    {
      label: t('discovery.compare.pitches'),
      icon: Maximize3,
      formatValue: formatPitches,
    },
    {
      label: t('discovery.compare.sports'),
      icon: Cup,
      formatValue: turf => turf.sports.map(getSportLabel).join('\n'),
    },
    {
      label: t('discovery.compare.cancellation'),
      icon: CalendarRemove,
      formatValue: turf =>
        t('discovery.compare.cancelWindow', {count: turf.cancelWindowHours}),
      getScore: turf => -turf.cancelWindowHours,
    },
  ];
  return attributes.filter(attribute => attribute !== undefined);
}
