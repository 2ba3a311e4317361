import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../../../components/Badge/Badge';
import {IconButton} from '../../../../../components/Button/IconButton';
import {Photo} from '../../../../../components/Photo/Photo';

interface PhotoTileProps {
  url: string;
  /** The photo at index 0 is the cover. */
  index: number;
  isLast: boolean;
  onMove(targetIndex: number): void;
  onRemove(): void;
}

export function PhotoTile({
  url,
  index,
  isLast,
  onMove,
  onRemove,
}: PhotoTileProps): ReactElement {
  const {t} = useTranslation();
  const isCover = index === 0;
  const number = index + 1;
  return (
    <View className={`p-1.5 ${isCover ? 'w-full' : 'w-1/2'}`}>
      <View className="overflow-hidden rounded-2xl border border-line bg-surface">
        <Photo
          uri={url}
          accessibilityLabel={t('editor.photos.photo', {number})}
          className={isCover ? 'h-44' : 'h-24'}
        />
        {isCover && (
          <View className="absolute left-2 top-2">
            <Badge label={t('editor.photos.cover')} tone="lime" />
          </View>
        )}
        <View className="flex-row">
          <IconButton
            icon={ArrowLeft2}
            variant="plain"
            label={t('editor.photos.moveEarlier', {number})}
            isDisabled={isCover}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon={ArrowRight2}
            variant="plain"
            label={t('editor.photos.moveLater', {number})}
            isDisabled={isLast}
            onPress={() => onMove(index + 1)}
          />
          <View className="flex-1" />
          <IconButton
            icon={Trash}
            variant="plain"
            iconColor="danger"
            label={t('editor.photos.remove', {number})}
            onPress={onRemove}
          />
        </View>
      </View>
    </View>
  );
}
