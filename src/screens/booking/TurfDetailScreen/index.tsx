import LocationCross from 'iconsax-react-nativejs/dist/esm/LocationCross';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PendingScreen} from '../../../components/Screen/PendingScreen';
import {Screen} from '../../../components/Screen/Screen';
import {EmptyState} from '../../../components/State/EmptyState';
import {hasErrorCode} from '../../../models/ApiError';
import type {StackScreenProps} from '../../../models/navigation';
import {useCachedTurfCard} from '../../../utils/hooks/Turf/useCachedTurfCard';
import {useTurf} from '../../../utils/hooks/Turf/useTurf';
import {TurfPage} from './components/TurfPage';
import {parseSlotChoice} from './parseSlotChoice';

export function TurfDetailScreen({
  navigation,
  route: {params},
}: StackScreenProps<'TurfDetail'>): ReactElement {
  const {t} = useTranslation();
  const turfQuery = useTurf(params.turfId);
  const cachedCard = useCachedTurfCard(params.turfId);
  const card = turfQuery.data ?? cachedCard;

  if (hasErrorCode(turfQuery.error, 'not_found')) {
    return (
      <Screen title={t('booking.turf.title')}>
        <EmptyState
          icon={LocationCross}
          title={t('booking.turf.unlisted.title')}
          message={t('booking.turf.unlisted.message')}
          action={{
            label: t('booking.turf.unlisted.action'),
            onPress: () => navigation.popTo('Search'),
          }}
        />
      </Screen>
    );
  }
  if (!card) {
    return <PendingScreen title={t('booking.turf.title')} query={turfQuery} />;
  }
  return (
    <TurfPage
      // A notification can replace the params of the open screen.
      key={JSON.stringify(params)}
      card={card}
      distanceKm={cachedCard?.distanceKm}
      initialChoice={parseSlotChoice(params, card.sports)}
    />
  );
}
