import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PendingScreen} from '../../../components/Screen/PendingScreen';
import type {StackScreenProps} from '../../../models/navigation';
import {useOwnerTurf} from '../../../utils/hooks/Owner/useOwnerTurf';
import {ClosureForm} from './components/ClosureForm';
import {ClosureResult} from './components/ClosureResult';
import type {Closure} from './types';

export function ClosureScreen({
  navigation,
  route,
}: StackScreenProps<'Closure'>): ReactElement {
  const {t} = useTranslation();
  const query = useOwnerTurf(route.params.turfId);
  const [closure, setClosure] = useState<Closure | null>(null);

  if (closure) {
    return <ClosureResult closure={closure} onDone={navigation.goBack} />;
  }
  if (query.data) {
    return (
      <ClosureForm
        turf={query.data}
        params={route.params}
        onCreated={setClosure}
      />
    );
  }
  return <PendingScreen title={t('calendar.closure.title')} query={query} />;
}
