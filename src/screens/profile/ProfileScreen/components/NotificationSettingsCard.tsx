import {useNavigation} from '@react-navigation/native';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import NotificationBing from 'iconsax-react-nativejs/dist/esm/NotificationBing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {User} from '../../../../../domain/api/account';
import {Card} from '../../../../components/Card/Card';
import {SwitchRow} from '../../../../components/Control/SwitchRow';
import type {Glyph} from '../../../../components/Icon/Icon';
import {ListRow} from '../../../../components/List/ListRow';
import {SectionTitle} from '../../../../components/Text/SectionTitle';
import {useSessionStore} from '../../../../store/sessionStore';
import {showErrorToast} from '../../../../utils/helpers/errors';
import {useUpdateMe} from '../../../../utils/hooks/Account/useUpdateMe';

interface PreferenceSwitchProps {
  name: keyof User['notifyPrefs'];
  icon: Glyph;
  isOn: boolean;
}

/** Shows the new value while it is being saved, and the old one again if saving fails. */
function PreferenceSwitch({
  name,
  icon,
  isOn,
}: PreferenceSwitchProps): ReactElement {
  const {t} = useTranslation();
  const updateMutation = useUpdateMe();
  const pendingValue = updateMutation.isPending
    ? updateMutation.variables.notifyPrefs?.[name]
    : undefined;
  return (
    <SwitchRow
      icon={icon}
      title={t(`account.profile.notifications.${name}`)}
      description={t(`account.profile.notifications.${name}Description`)}
      isOn={pendingValue ?? isOn}
      onChange={value =>
        updateMutation.mutate(
          {notifyPrefs: {[name]: value}},
          {onError: showErrorToast},
        )
      }
    />
  );
}

export function NotificationSettingsCard({
  notifyPrefs,
}: Pick<User, 'notifyPrefs'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPlayer = useSessionStore(state => state.role === 'player');
  return (
    <Card className="gap-1">
      <SectionTitle title={t('account.profile.notifications.title')} />
      <PreferenceSwitch
        name="reminders"
        icon={Clock}
        isOn={notifyPrefs.reminders}
      />
      <PreferenceSwitch
        name="updates"
        icon={Flash}
        isOn={notifyPrefs.updates}
      />
      {isPlayer && (
        <ListRow
          icon={NotificationBing}
          title={t('account.profile.notifications.slotAlerts')}
          description={t('account.profile.notifications.slotAlertsDescription')}
          onPress={() => navigation.navigate('SlotAlerts')}
        />
      )}
    </Card>
  );
}
