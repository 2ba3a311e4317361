import Call from 'iconsax-react-nativejs/dist/esm/Call';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../../components/Chip/Chip';
import {FormTextField} from '../../../../components/Input/FormTextField';
import {formatPhone} from '../../../../utils/helpers/formatPhone';
import {useMe} from '../../../../utils/hooks/Account/useMe';
import type {TurfEditor} from '../hooks/useTurfEditor';

export function TurfNameStep({form}: TurfEditor): ReactElement {
  const {t} = useTranslation();
  const accountPhone = useMe().data?.phone;
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('editor.name.label')}
        placeholder={t('editor.name.placeholder')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="contactPhone"
        label={t('editor.name.phone')}
        hint={t('editor.name.phoneHint')}
        placeholder={t('editor.optional')}
        autoComplete="tel"
        inputMode="tel"
      />
      {!!accountPhone && form.values.contactPhone === '' && (
        <Chip
          icon={Call}
          label={t('editor.name.useAccountPhone', {
            phone: formatPhone(accountPhone),
          })}
          onPress={() =>
            form.updateValues({contactPhone: formatPhone(accountPhone)})
          }
          className="self-start"
        />
      )}
    </>
  );
}
