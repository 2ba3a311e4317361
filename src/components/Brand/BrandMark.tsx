import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image} from 'react-native';
import markImage from '../../assets/brand/mark.png';

export function BrandMark({size}: {size: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <Image
      accessible
      aria-label={t('common.appName')}
      source={markImage}
      style={{width: size, height: size}}
    />
  );
}
