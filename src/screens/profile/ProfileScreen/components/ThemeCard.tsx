import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../../components/Card/Card';
import {SegmentedControl} from '../../../../components/Control/SegmentedControl';
import {SectionTitle} from '../../../../components/Text/SectionTitle';
import {THEME_PREFERENCES, useThemeStore} from '../../../../store/themeStore';

export function ThemeCard(): ReactElement {
  const {t} = useTranslation();
  const {preference, setPreference} = useThemeStore();
  return (
    <Card className="gap-3">
      <SectionTitle title={t('account.profile.theme.title')} />
      <SegmentedControl
        label={t('account.profile.theme.title')}
        options={THEME_PREFERENCES.map(value => ({
          value,
          label: t(`account.profile.theme.${value}`),
        }))}
        value={preference}
        onChange={setPreference}
      />
    </Card>
  );
}
