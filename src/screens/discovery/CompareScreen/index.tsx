import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/Screen/Screen';
import {EmptyState} from '../../../components/State/EmptyState';
import {QueryView} from '../../../components/State/QueryView';
import type {StackScreenProps} from '../../../models/navigation';
import {useTurfs} from '../../../utils/hooks/Turf/useTurfs';
import {MAX_COMPARED_TURFS, MIN_COMPARED_TURFS} from '../compareLimits';
import {ComparisonTable} from './components/ComparisonTable';

export function CompareScreen({
  navigation,
  route,
}: StackScreenProps<'Compare'>): ReactElement {
  const {t} = useTranslation();
  const turfsQuery = useTurfs(
    [...new Set(route.params?.turfIds)].slice(0, MAX_COMPARED_TURFS),
  );
  const turfs = turfsQuery.data ?? [];
  const canCompare = turfs.length >= MIN_COMPARED_TURFS;
  return (
    <Screen title={t('common.turf.compare')} isScrollable={!canCompare}>
      {canCompare ? (
        <ComparisonTable turfs={turfs} />
      ) : (
        <QueryView query={turfsQuery}>
          {() => (
            <EmptyState
              icon={ArrowSwapHorizontal}
              title={t('discovery.compare.emptyTitle')}
              message={t('discovery.compare.emptyMessage')}
              action={{
                label: t('discovery.findTurf'),
                onPress: () => navigation.popTo('Search'),
              }}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
