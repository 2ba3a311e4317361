import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {TurfCard} from '../../../../../domain/api/turfs';
import {Button} from '../../../../components/Button/Button';
import {SectionTitle} from '../../../../components/Text/SectionTitle';

export interface TurfListProps {
  query: UseInfiniteQueryResult<TurfCard[]>;
  sport: string | undefined;
  onSeeAll(): void;
}

interface TurfSectionProps {
  title: string;
  onSeeAll(): void;
  children: ReactNode;
}

export function TurfSection({
  title,
  onSeeAll,
  children,
}: TurfSectionProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View role="region" aria-label={title} className="-mt-2 gap-1">
      <SectionTitle
        title={title}
        action={
          <Button
            isCompact
            variant="text"
            className="-mr-4"
            label={t('discovery.home.seeAll')}
            accessibilityLabel={t('discovery.home.seeAllOf', {title})}
            onPress={onSeeAll}
          />
        }
      />
      {children}
    </View>
  );
}
