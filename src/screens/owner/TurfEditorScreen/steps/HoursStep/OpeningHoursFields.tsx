import isEqual from 'fast-deep-equal';
import moment from 'moment';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FieldErrors} from '../../../../../../domain/api/errors';
import type {
  DayHours,
  OpeningHours,
} from '../../../../../../domain/rules/schedule';
import {SwitchRow} from '../../../../../components/Control/SwitchRow';
import {MONDAY_FIRST_WEEKDAYS} from '../../../../../utils/helpers/scheduleLabels';
import {TimeRangeFields} from '../../components/TimeRangeFields';
import {WeekdayField} from '../../components/WeekdayField';
import {buildOpeningHours, DEFAULT_HOURS} from '../../utils/turfValues';

interface OpeningHoursFieldsProps {
  openingHours: OpeningHours;
  errors: FieldErrors;
  onChange(openingHours: OpeningHours): void;
}

export function OpeningHoursFields({
  openingHours,
  errors,
  onChange,
}: OpeningHoursFieldsProps): ReactElement {
  const {t} = useTranslation();
  const openDays = MONDAY_FIRST_WEEKDAYS.flatMap(weekday => {
    const hours = openingHours[weekday];
    return hours ? [{weekday, hours}] : [];
  });
  const firstHours = openDays[0]?.hours ?? DEFAULT_HOURS;
  const hasEqualHours = openDays.every(({hours}) => isEqual(hours, firstHours));
  const [prefersSameHours, setPrefersSameHours] = useState(hasEqualHours);
  const isSameEveryDay = prefersSameHours && hasEqualHours;

  function setEveryOpenDay(hours: DayHours): void {
    onChange(buildOpeningHours(weekday => openingHours[weekday] && hours));
  }

  function setOpenDays(weekdays: number[]): void {
    onChange(
      buildOpeningHours(weekday =>
        weekdays.includes(weekday)
          ? (openingHours[weekday] ?? firstHours)
          : null,
      ),
    );
  }

  function toggleSameHours(isOn: boolean): void {
    setPrefersSameHours(isOn);
    if (isOn) {
      setEveryOpenDay(firstHours);
    }
  }

  return (
    <>
      <SwitchRow
        title={t('editor.hours.sameEveryDay')}
        isOn={isSameEveryDay}
        onChange={toggleSameHours}
      />
      {isSameEveryDay && openDays.length > 0 ? (
        <TimeRangeFields
          from={firstHours.open}
          to={firstHours.close}
          fromField={{label: t('editor.hours.opens')}}
          toField={{label: t('editor.hours.closes')}}
          onChange={(open, close) => setEveryOpenDay({open, close})}
        />
      ) : (
        openDays.map(({weekday, hours}) => (
          <TimeRangeFields
            key={weekday}
            from={hours.open}
            to={hours.close}
            fromField={{
              label: t('editor.hours.dayOpens', {
                day: moment.weekdaysShort(weekday),
              }),
            }}
            toField={{
              label: t('editor.hours.dayCloses', {
                day: moment.weekdaysShort(weekday),
              }),
              error: errors[`openingHours.${weekday}`],
            }}
            onChange={(open, close) =>
              onChange({...openingHours, [weekday]: {open, close}})
            }
          />
        ))
      )}
      <WeekdayField
        label={t('editor.hours.openDays')}
        hint={t('editor.hours.openDaysHint')}
        error={errors.openingHours}
        weekdays={openDays.map(({weekday}) => weekday)}
        onChange={setOpenDays}
      />
    </>
  );
}
