import CalendarTick from 'iconsax-react-nativejs/dist/esm/CalendarTick';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import Wallet3 from 'iconsax-react-nativejs/dist/esm/Wallet3';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../../components/Card/Card';
import {ListRow} from '../../../../components/List/ListRow';
import {EmptyState} from '../../../../components/State/EmptyState';

const BENEFITS = [
  {key: 'online', icon: Mobile},
  {key: 'calendar', icon: CalendarTick},
  {key: 'money', icon: Wallet3},
] as const;

export function OwnerOnboarding({
  onAddTurf,
}: {
  onAddTurf(): void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <EmptyState
        icon={Flag}
        title={t('calendar.welcome.title')}
        message={t('calendar.welcome.message')}
        action={{label: t('calendar.addTurf'), onPress: onAddTurf}}
      />
      <Card isPadded={false} className="px-4 py-2">
        {BENEFITS.map(({key, icon}) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`calendar.welcome.${key}.title`)}
            description={t(`calendar.welcome.${key}.description`)}
          />
        ))}
      </Card>
    </>
  );
}
