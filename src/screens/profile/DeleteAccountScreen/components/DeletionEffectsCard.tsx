import CalendarRemove from 'iconsax-react-nativejs/dist/esm/CalendarRemove';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import ReceiptText from 'iconsax-react-nativejs/dist/esm/ReceiptText';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '../../../../../domain/rules/limits';
import {Card} from '../../../../components/Card/Card';
import {ListRow} from '../../../../components/List/ListRow';
import {SectionTitle} from '../../../../components/Text/SectionTitle';

const EFFECTS = [
  {name: 'holds', icon: Lock},
  {name: 'bookings', icon: CalendarRemove},
  {name: 'turfs', icon: Shop},
  {name: 'profile', icon: UserRemove},
  {name: 'records', icon: ReceiptText},
] as const;

export function DeletionEffectsCard({
  isOwner,
}: {
  isOwner: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const effects = EFFECTS.filter(({name}) => isOwner || name !== 'turfs');
  return (
    <Card className="gap-1">
      <SectionTitle title={t('account.deletion.effectsTitle')} />
      {effects.map(({name, icon}) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`account.deletion.effects.${name}.title`)}
          description={t(
            `account.deletion.effects.${name}.description`,
            LIMITS,
          )}
        />
      ))}
    </Card>
  );
}
