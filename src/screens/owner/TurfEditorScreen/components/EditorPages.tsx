import type {ReactElement} from 'react';
import {useTurfEditor, type TurfEditorOptions} from '../hooks/useTurfEditor';
import {ConflictSheet} from './ConflictSheet';
import {OverviewPage} from './OverviewPage';
import {PublishedSheet} from './PublishedSheet';
import {StepPage} from './StepPage';
import {OrphanedBookingsSheet} from './OrphanedBookingsSheet';

export function EditorPages(options: TurfEditorOptions): ReactElement {
  const editor = useTurfEditor(options);
  const {step, isGuided} = editor.steps;
  return (
    <>
      {step ? (
        <StepPage
          key={step}
          editor={editor}
          step={step}
          isResumed={isGuided && step === options.storedEdit?.guidedStep}
        />
      ) : (
        <OverviewPage editor={editor} />
      )}
      <ConflictSheet editor={editor} />
      <OrphanedBookingsSheet saver={editor.saver} />
      <PublishedSheet editor={editor} />
    </>
  );
}
