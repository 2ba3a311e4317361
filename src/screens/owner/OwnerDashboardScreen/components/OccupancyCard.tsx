import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Dashboard} from '../../../../../domain/api/ownerReports';
import {Card} from '../../../../components/Card/Card';
import {AppText} from '../../../../components/Text/AppText';
import {SectionTitle} from '../../../../components/Text/SectionTitle';
import {MONDAY_FIRST_WEEKDAYS} from '../../../../utils/helpers/scheduleLabels';
import {
  describeWeekday,
  findBusiestCell,
  formatHour,
  listHours,
  type OccupancyCell,
} from '../utils/occupancy';

/** The first level is for an hour without bookings. */
const LEVEL_CLASSES = [
  'bg-muted',
  'bg-violet/25',
  'bg-violet/50',
  'bg-violet/75',
  'bg-violet',
];
const MAX_HOUR_LABEL_COUNT = 5;
const LABEL_PROPS = {
  variant: 'small',
  tone: 'soft',
  allowFontScaling: false,
} as const;

/** A closed hour has no cell and stays blank. */
function getLevelClass(cell: OccupancyCell | undefined): string {
  if (!cell) {
    return '';
  }
  const level = Math.ceil(Math.min(1, cell.ratio) * (LEVEL_CLASSES.length - 1));
  return LEVEL_CLASSES[level] ?? '';
}

function HourAxis({hours}: {hours: number[]}): ReactElement {
  const step = Math.ceil(hours.length / MAX_HOUR_LABEL_COUNT);
  const labelledHours = hours.filter(
    (_, index) => index % step === 0 && index + step <= hours.length,
  );
  return (
    <View aria-hidden className="ml-9 flex-row">
      {labelledHours.map(hour => (
        <AppText
          key={hour}
          {...LABEL_PROPS}
          style={{width: `${(100 * step) / hours.length}%`}}>
          {formatHour(hour)}
        </AppText>
      ))}
    </View>
  );
}

function Heatmap({occupancy}: Pick<Dashboard, 'occupancy'>): ReactElement {
  const hours = listHours(occupancy);
  return (
    <View className="gap-0.5">
      {MONDAY_FIRST_WEEKDAYS.map(weekday => {
        const cells = occupancy.filter(cell => cell.weekday === weekday);
        return (
          <View
            key={weekday}
            accessible
            role="img"
            aria-label={describeWeekday(weekday, cells)}
            className="flex-row items-center">
            <AppText {...LABEL_PROPS} className="w-9">
              {moment.weekdaysShort(weekday)}
            </AppText>
            <View className="flex-1 flex-row gap-0.5">
              {hours.map(hour => (
                <View
                  key={hour}
                  className={`h-5 flex-1 rounded-[3px] ${getLevelClass(cells.find(cell => cell.hour === hour))}`}
                />
              ))}
            </View>
          </View>
        );
      })}
      <HourAxis hours={hours} />
    </View>
  );
}

export function OccupancyCard({
  occupancy,
}: Pick<Dashboard, 'occupancy'>): ReactElement {
  const {t} = useTranslation();
  const busiest = findBusiestCell(occupancy);
  return (
    <Card className="gap-2">
      <SectionTitle title={t('calendar.occupancy.title')} />
      {busiest ? (
        <>
          <AppText tone="soft">
            {t('calendar.occupancy.busiest', {
              weekday: moment.weekdays(busiest.weekday),
              hour: formatHour(busiest.hour),
            })}
          </AppText>
          <Heatmap occupancy={occupancy} />
          <View aria-hidden className="flex-row items-center justify-end gap-1">
            <AppText {...LABEL_PROPS}>{t('calendar.occupancy.free')}</AppText>
            {LEVEL_CLASSES.map(levelClass => (
              <View
                key={levelClass}
                className={`h-3 w-4 rounded-[3px] ${levelClass}`}
              />
            ))}
            <AppText {...LABEL_PROPS}>{t('calendar.occupancy.full')}</AppText>
          </View>
        </>
      ) : (
        <AppText tone="soft">{t('calendar.occupancy.empty')}</AppText>
      )}
    </Card>
  );
}
