import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Dashboard} from '../../../../../domain/api/ownerReports';
import {
  formatDay,
  formatIst,
  formatRupees,
} from '../../../../../domain/rules/format';
import {parseDayStart, WEEKDAYS} from '../../../../../domain/rules/time';
import {IconButton} from '../../../../components/Button/IconButton';
import {Card} from '../../../../components/Card/Card';
import {AppText} from '../../../../components/Text/AppText';
import {SectionTitle} from '../../../../components/Text/SectionTitle';
import {formatCompactRupees} from '../utils/formatCompactRupees';
import {SOURCE_CLASSES, SourceLegend} from './SourceLegend';

const MAX_BAR_HEIGHT = 112;

interface DayBarProps {
  day: Dashboard['takings'][number];
  maxTotal: number;
}

function DayBar({day, maxTotal}: DayBarProps): ReactElement {
  const {t} = useTranslation();
  const dayStart = parseDayStart(day.date);
  const sources = (['counter', 'online'] as const).filter(
    source => day[source] > 0,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('calendar.takings.day', {
        day: formatDay(dayStart),
        online: formatRupees(day.online),
        counter: formatRupees(day.counter),
      })}
      className="flex-1 items-center gap-0.5">
      <AppText variant="small" allowFontScaling={false}>
        {formatCompactRupees(day.online + day.counter)}
      </AppText>
      {sources.map(source => (
        <View
          key={source}
          className={`min-h-1 w-2/3 rounded-md ${SOURCE_CLASSES[source]}`}
          style={{height: (day[source] / maxTotal) * MAX_BAR_HEIGHT}}
        />
      ))}
      {sources.length === 0 && (
        <View className="h-1 w-2/3 rounded-md bg-muted" />
      )}
      <AppText
        variant="small"
        tone="soft"
        allowFontScaling={false}
        className="pt-1 text-center">
        {formatIst(dayStart, 'ddd[\n]D')}
      </AppText>
    </View>
  );
}

/** Shows one week at a time, so that each bar has room for its amount on a small phone. */
export function TakingsCard({
  takings,
}: Pick<Dashboard, 'takings'>): ReactElement {
  const {t} = useTranslation();
  const [week, setWeek] = useState<'latest' | 'previous'>('latest');
  const days =
    week === 'latest'
      ? takings.slice(-WEEKDAYS.length)
      : takings.slice(0, WEEKDAYS.length);
  const online = days.reduce((total, day) => total + day.online, 0);
  const counter = days.reduce((total, day) => total + day.counter, 0);
  // Both weeks share one scale, so that their bars are comparable.
  const maxTotal = Math.max(0, ...takings.map(day => day.online + day.counter));

  return (
    <Card className="gap-2">
      <SectionTitle title={t('calendar.takings.title')} />
      {maxTotal === 0 ? (
        <AppText tone="soft">{t('calendar.takings.empty')}</AppText>
      ) : (
        <>
          <View className="flex-row items-center gap-2">
            <View aria-live="polite" className="flex-1">
              <AppText variant="title">
                {formatRupees(online + counter)}
              </AppText>
              <AppText variant="small" tone="soft">
                {t(`calendar.takings.${week}`)}
              </AppText>
            </View>
            <IconButton
              icon={ArrowLeft2}
              label={t('calendar.takings.previous')}
              isDisabled={week === 'previous'}
              onPress={() => setWeek('previous')}
            />
            <IconButton
              icon={ArrowRight2}
              label={t('calendar.takings.latest')}
              isDisabled={week === 'latest'}
              onPress={() => setWeek('latest')}
            />
          </View>
          <View className="-mx-1 h-[180px] flex-row items-end">
            {days.map(day => (
              <DayBar key={day.date} day={day} maxTotal={maxTotal} />
            ))}
          </View>
          <SourceLegend online={online} counter={counter} />
        </>
      )}
    </Card>
  );
}
