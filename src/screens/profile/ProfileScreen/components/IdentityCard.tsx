import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {User} from '../../../../../domain/api/account';
import {Avatar} from '../../../../components/Avatar/Avatar';
import {Button} from '../../../../components/Button/Button';
import {IconButton} from '../../../../components/Button/IconButton';
import {Card} from '../../../../components/Card/Card';
import {Sheet} from '../../../../components/Sheet/Sheet';
import {AppText} from '../../../../components/Text/AppText';
import {formatPhone} from '../../../../utils/helpers/formatPhone';
import {useNameForm} from '../../../../utils/hooks/Account/useNameForm';
import {NameField} from '../../../../components/Input/NameField';
import {RoleSwitch} from './RoleSwitch';

export function IdentityCard({user}: {user: User}): ReactElement {
  const {t} = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const nameForm = useNameForm(user.name, () => setIsEditing(false));
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={user.name} variant="profile" />
        <View className="flex-1">
          <AppText variant="subheading" numberOfLines={2}>
            {user.name}
          </AppText>
          <AppText variant="small" tone="soft">
            {formatPhone(user.phone)}
          </AppText>
        </View>
        <IconButton
          icon={Edit2}
          variant="tonal"
          label={t('account.profile.editName')}
          onPress={() => setIsEditing(true)}
        />
      </View>
      <RoleSwitch accountRoles={user.roles} />
      <Sheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('account.profile.editName')}
        footer={
          <Button
            label={t('account.profile.saveName')}
            isLoading={nameForm.isSaving}
            onPress={nameForm.saveName}
          />
        }>
        <NameField form={nameForm} />
      </Sheet>
    </Card>
  );
}
