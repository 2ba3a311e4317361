import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getReminderTime} from '../../../domain/rules/booking';
import {formatDayTime} from '../../../domain/rules/format';
import {LIMITS} from '../../../domain/rules/limits';
import {MINUTE_MS} from '../../../domain/rules/time';
import {formatDuration} from '../../utils/helpers/formatDuration';
import type {ReminderSetting} from '../../utils/hooks/Booking/useReminderSetting';
import {useServerNow} from '../../utils/hooks/Time/useServerNow';
import {useIsOnline} from '../../utils/hooks/useIsOnline';
import {Card} from '../Card/Card';
import {Chip} from '../Chip/Chip';
import {SwitchRow} from '../Control/SwitchRow';
import {Notice} from '../Notice/Notice';

const OPTION_MINUTES = [15, 30, 60, 120, 360, 1440];

export function ReminderPicker({
  setting,
}: {
  setting: ReminderSetting;
}): ReactElement {
  const {t} = useTranslation();
  const now = useServerNow(MINUTE_MS);
  const isOnline = useIsOnline();
  const {start, reminderMinutes, setReminderMinutes} = setting;
  const reminderTime = getReminderTime(setting, now);
  const futureOptions = OPTION_MINUTES.filter(
    minutes => getReminderTime({start, reminderMinutes: minutes}, now) !== null,
  );

  if (futureOptions.length === 0) {
    return (
      <Notice icon={Notification} message={t('booking.reminder.tooSoon')} />
    );
  }
  if (!setting.areRemindersEnabled) {
    return (
      <Notice
        icon={Notification}
        message={t('booking.reminder.disabled')}
        action={{
          label: t('booking.reminder.enable'),
          onPress: setting.enableReminders,
        }}
      />
    );
  }

  const defaultMinutes = Math.min(
    LIMITS.defaultReminderMinutes,
    Math.max(...futureOptions),
  );
  return (
    <Card isPadded={false} className="px-4 py-2">
      <SwitchRow
        icon={Notification}
        title={t('booking.reminder.add')}
        description={
          reminderTime === null
            ? t('booking.reminder.none')
            : t('booking.reminder.summary', {
                duration: formatDuration((start - reminderTime) / MINUTE_MS),
                time: formatDayTime(reminderTime),
              })
        }
        isOn={reminderTime !== null}
        isDisabled={!isOnline}
        onChange={isOn => setReminderMinutes(isOn ? defaultMinutes : null)}
      />
      {reminderTime !== null && (
        <View
          role="radiogroup"
          aria-label={t('booking.reminder.options')}
          className="flex-row flex-wrap gap-2 py-2">
          {futureOptions.map(minutes => (
            <View key={minutes} className="min-w-[28%] grow">
              <Chip
                label={formatDuration(minutes)}
                accessibilityLabel={t('booking.reminder.option', {
                  duration: formatDuration(minutes),
                })}
                isSelected={minutes === reminderMinutes}
                isDisabled={!isOnline}
                onPress={() => setReminderMinutes(minutes)}
              />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
