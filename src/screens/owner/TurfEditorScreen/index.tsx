import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PendingScreen} from '../../../components/Screen/PendingScreen';
import {Screen} from '../../../components/Screen/Screen';
import {EmptyState} from '../../../components/State/EmptyState';
import type {StackScreenProps} from '../../../models/navigation';
import {EDITOR_STEPS} from '../../../models/turfEditor';
import {useOwnerTurfs} from '../../../utils/hooks/Owner/useOwnerTurfs';
import {useSports} from '../../../utils/hooks/Turf/useSports';
import {EditorPages} from './components/EditorPages';
import {useEditorSession} from './hooks/useEditorSession';

export function TurfEditorScreen({
  route,
  navigation,
}: StackScreenProps<'TurfEditor'>): ReactElement {
  const {t} = useTranslation();
  const {turfId: requestedId, step} = route.params ?? {};
  const turfsQuery = useOwnerTurfs();
  const sportsQuery = useSports();
  const session = useEditorSession(requestedId, turfsQuery.data);
  const turf = turfsQuery.data?.find(
    ({id}) => id === (requestedId ?? session?.turfId),
  );
  const isMissing = requestedId !== undefined && !turf;

  if (session && turfsQuery.data && sportsQuery.data && !isMissing) {
    return (
      <EditorPages
        key={session.turfId}
        {...session}
        turf={turf}
        sports={sportsQuery.data}
        requestedStep={EDITOR_STEPS.find(name => name === step)}
      />
    );
  }

  const failedQuery = [turfsQuery, sportsQuery].find(query => query.isError);
  const title = t(requestedId ? 'editor.editTitle' : 'editor.newTitle');
  if (isMissing && !failedQuery && !turfsQuery.isFetching) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={Flag}
          title={t('editor.missing.title')}
          message={t('editor.missing.message')}
          action={{
            label: t('editor.missing.action'),
            onPress: () => navigation.popTo('Tabs'),
          }}
        />
      </Screen>
    );
  }
  return <PendingScreen title={title} query={failedQuery} />;
}
