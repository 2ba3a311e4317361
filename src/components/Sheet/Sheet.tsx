import {
  useEffect,
  useEffectEvent,
  type ComponentType,
  type ReactNode,
} from 'react';
import {showErrorToast} from '../../utils/helpers/errors';
import {useLazyComponent} from '../../utils/hooks/useLazyComponent';
import type {SheetPanelProps} from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  /** Loads the code on opening instead of on mounting. For a sheet on the first screen. */
  isLoadDeferred?: boolean;
}

async function importSheetPanel(): Promise<ComponentType<SheetPanelProps>> {
  return (await import('./SheetPanel')).SheetPanel;
}

/** A bottom sheet. On the web, the sheet, gesture and Reanimated libraries are a separate download. */
export function Sheet({
  isLoadDeferred = false,
  ...panelProps
}: SheetProps): ReactNode {
  const {data: SheetPanel, refetch} = useLazyComponent(
    'SheetPanel',
    importSheetPanel,
    {enabled: !isLoadDeferred},
  );
  const isWaitingForCode = panelProps.isOpen && !SheetPanel;

  const handleLoadError = useEffectEvent((error: unknown) => {
    showErrorToast(error);
    panelProps.onClose();
  });
  useEffect(() => {
    if (isWaitingForCode) {
      refetch({cancelRefetch: false, throwOnError: true}).catch(error =>
        handleLoadError(error),
      );
    }
  }, [isWaitingForCode, refetch]);

  return SheetPanel && <SheetPanel {...panelProps} />;
}
