import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Role} from '../../../../../domain/api/account';
import {SegmentedControl} from '../../../../components/Control/SegmentedControl';
import {Field} from '../../../../components/Input/Field';
import {selectRole, useSessionStore} from '../../../../store/sessionStore';
import {showErrorToast} from '../../../../utils/helpers/errors';
import {useUpdateMe} from '../../../../utils/hooks/Account/useUpdateMe';

const ROLES: Role[] = ['player', 'owner'];

/** Switches the app's role, and first adds it to the account if the account lacks it. */
export function RoleSwitch({
  accountRoles,
}: {
  accountRoles: Role[];
}): ReactElement {
  const {t} = useTranslation();
  const currentRole = useSessionStore(state => state.role);
  const updateMutation = useUpdateMe();
  const pendingRole = updateMutation.isPending
    ? updateMutation.variables.roles?.at(-1)
    : undefined;

  function switchRole(role: Role): void {
    if (accountRoles.includes(role)) {
      void selectRole(role);
      return;
    }
    updateMutation.mutate(
      {roles: [...accountRoles, role]},
      {onSuccess: () => selectRole(role), onError: showErrorToast},
    );
  }

  return (
    <Field
      label={t('account.profile.role.title')}
      hint={
        accountRoles.includes('owner')
          ? undefined
          : t('account.profile.role.ownerInvitation')
      }>
      <SegmentedControl
        label={t('account.profile.role.title')}
        options={ROLES.map(role => ({
          value: role,
          label: t(`account.profile.role.${role}`),
        }))}
        value={pendingRole ?? currentRole}
        onChange={switchRole}
      />
    </Field>
  );
}
