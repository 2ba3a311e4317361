import {useTranslation} from 'react-i18next';
import type {EditorStep} from '../../../../models/turfEditor';
import {joinLines} from '../../../../utils/helpers/joinText';
import {
  formatOpeningHours,
  formatPriceRange,
} from '../../../../utils/helpers/scheduleLabels';
import {useSportLabel} from '../../../../utils/hooks/Turf/useSports';
import type {TurfEditor} from './useTurfEditor';

/** What the owner has entered in each step, in a few lines. */
export function useStepSummaries({
  turf,
  form: {values},
  uploader: {uploads},
}: TurfEditor): Record<EditorStep, string> {
  const {t} = useTranslation();
  const getSportLabel = useSportLabel();
  const failedCount = uploads.filter(upload => upload.failure).length;
  const pendingCount = uploads.length - failedCount;
  const priceLines = values.sports.map(sport =>
    values.pricePerHourBySport[sport]
      ? t('editor.prices.summary', {
          sport: getSportLabel(sport),
          price: formatPriceRange(values, sport),
        })
      : t('editor.prices.summaryMissing', {sport: getSportLabel(sport)}),
  );
  return {
    name: values.contactPhone || t('editor.name.noPhone'),
    location:
      joinLines([
        values.address,
        values.lat === null && t('editor.location.noPin'),
      ]) || t('editor.location.pinPlaced'),
    sports: joinLines([
      values.sports.map(getSportLabel).join(', ') || t('editor.sports.none'),
      values.facilities
        .map(facility => t(`common.facilities.${facility}`))
        .join(', '),
    ]),
    pitches: values.pitches
      .map(({name, size}) => (size ? `${name} (${size})` : name))
      .join(', '),
    hours: joinLines([
      ...formatOpeningHours(values.openingHours),
      t('editor.hours.summary', {
        minutes: values.slotMinutes,
        count: values.cancelWindowHours,
      }),
    ]),
    prices: joinLines(priceLines) || t('editor.prices.none'),
    photos: joinLines([
      t('editor.photos.summary', {count: turf?.photoUrls.length ?? 0}),
      pendingCount > 0 &&
        t('editor.photos.pendingCount', {count: pendingCount}),
      failedCount > 0 && t('editor.photos.failedCount', {count: failedCount}),
    ]),
  };
}
