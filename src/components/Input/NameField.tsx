import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormTextField} from './FormTextField';
import {ErrorNotice} from '../Notice/ErrorNotice';
import type {NameForm} from '../../utils/hooks/Account/useNameForm';

export function NameField({form}: {form: NameForm}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('account.nameLabel')}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => form.saveName()}
      />
      <ErrorNotice error={form.saveError} />
    </>
  );
}
