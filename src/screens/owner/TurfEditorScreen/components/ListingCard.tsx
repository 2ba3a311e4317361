import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {OwnerTurf} from '../../../../../domain/api/ownerTurfs';
import {Card} from '../../../../components/Card/Card';
import {TurfStatusBadge} from '../../../../components/Owner/TurfStatusBadge';
import {Photo} from '../../../../components/Photo/Photo';
import {AppText} from '../../../../components/Text/AppText';

export function ListingCard({
  name,
  coverPhotoUrl,
  status,
}: Pick<OwnerTurf, 'name' | 'coverPhotoUrl' | 'status'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Card isPadded={false} className="p-2">
      {coverPhotoUrl !== null && (
        <Photo uri={coverPhotoUrl} className="h-32 rounded-2xl" />
      )}
      <View className="gap-1.5 p-2">
        <AppText variant="cardTitle">
          {name.trim() || t('editor.newTitle')}
        </AppText>
        <View className="flex-row items-center gap-2">
          <TurfStatusBadge status={status} />
          <AppText variant="small" tone="soft" className="flex-1">
            {t(status === 'published' ? 'editor.visible' : 'editor.hidden')}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
