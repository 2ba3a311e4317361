import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import Grid2 from 'iconsax-react-nativejs/dist/esm/Grid2';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Tag from 'iconsax-react-nativejs/dist/esm/Tag';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../../components/Card/Card';
import type {Glyph} from '../../../../components/Icon/Icon';
import {Divider} from '../../../../components/List/Divider';
import {ListRow} from '../../../../components/List/ListRow';
import {EDITOR_STEPS, type EditorStep} from '../../../../models/turfEditor';
import {useStepSummaries} from '../hooks/useStepSummaries';
import type {TurfEditor} from '../hooks/useTurfEditor';

const STEP_GLYPHS: Record<EditorStep, Glyph> = {
  name: Call,
  location: Location,
  sports: Cup,
  pitches: Grid2,
  hours: Clock,
  prices: Tag,
  photos: Gallery,
};

export function StepList({editor}: {editor: TurfEditor}): ReactElement {
  const {t} = useTranslation();
  const summaries = useStepSummaries(editor);
  return (
    <Card isPadded={false} className="gap-0.5 px-4 py-2">
      {EDITOR_STEPS.map((step, index) => (
        <Fragment key={step}>
          {index > 0 && <Divider />}
          <ListRow
            icon={STEP_GLYPHS[step]}
            title={t(`editor.${step}.title`)}
            description={summaries[step]}
            onPress={() => editor.steps.openStep(step)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
