import {useState} from 'react';
import {EDITOR_STEPS, type EditorStep} from '../../../../models/turfEditor';

interface StepPosition {
  /** Null on the overview. */
  step: EditorStep | null;
  /** The steps follow each other. Otherwise each one returns to the overview. */
  isGuided: boolean;
}

export interface StepNavigation extends StepPosition {
  openStep(step: EditorStep): void;
  openOverview(): void;
  /** Opens the guided step at `index`, or the overview after the last one. */
  openGuidedStep(index: number): void;
}

export function useStepNavigation(
  initialPosition: StepPosition,
): StepNavigation {
  const [position, setPosition] = useState(initialPosition);
  return {
    ...position,
    openStep: step => setPosition({step, isGuided: false}),
    openOverview: () => setPosition({step: null, isGuided: false}),
    openGuidedStep(index) {
      const step = EDITOR_STEPS[index] ?? null;
      setPosition({step, isGuided: step !== null});
    },
  };
}
