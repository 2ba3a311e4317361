import CalendarRemove from 'iconsax-react-nativejs/dist/esm/CalendarRemove';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Notification} from '../../../../../domain/api/notifications';
import {formatDayTime} from '../../../../../domain/rules/format';
import {TINTS} from '../../../../components/Badge/tints';
import {Card} from '../../../../components/Card/Card';
import {Icon} from '../../../../components/Icon/Icon';
import {AppText} from '../../../../components/Text/AppText';

const TYPE_STYLES = {
  confirmation: {icon: TickCircle, tint: TINTS.success},
  reminder: {icon: Clock, tint: TINTS.warning},
  cancellation: {icon: CalendarRemove, tint: TINTS.danger},
  update: {icon: Flash, tint: TINTS.violet},
};

interface NotificationCardProps {
  notification: Notification;
  onPress(): void;
}

export function NotificationCard({
  notification: {type, title, body, read, sendAt},
  onPress,
}: NotificationCardProps): ReactElement {
  const {t} = useTranslation();
  const {icon, tint} = TYPE_STYLES[type];
  const {background, textTone} = read ? TINTS.neutral : tint;
  return (
    <Card onPress={onPress} className="flex-row gap-3">
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${background}`}>
        <Icon
          glyph={icon}
          size={20}
          color={textTone}
          variant={read ? 'Linear' : 'Bold'}
        />
      </View>
      <View className="flex-1 gap-1">
        <View className="flex-row gap-2">
          <AppText variant="label" className="flex-1">
            {title}
          </AppText>
          {!read && (
            <View
              role="img"
              aria-label={t('account.inbox.unread')}
              className="mt-1 h-2.5 w-2.5 rounded-full bg-violet"
            />
          )}
        </View>
        <AppText tone={read ? 'soft' : 'ink'}>{body}</AppText>
        <AppText variant="small" tone="soft">
          {formatDayTime(Date.parse(sendAt))}
        </AppText>
      </View>
    </Card>
  );
}
