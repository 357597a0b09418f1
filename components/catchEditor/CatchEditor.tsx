import { getCertainLocation, type CatchDraft } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StaleContentNotice } from '@/components/content/StaleContentNotice';
import { Deferred, DeferredUpdates } from '@/components/ui/Deferred';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useCatchForm } from '@/hooks/useCatchForm';
import { useOptionalContent } from '@/hooks/useContent';

import { CatchEditorFooter } from './CatchEditorFooter';
import { CatchEditorHeader } from './CatchEditorHeader';
import { DetailFields } from './DetailFields';
import { DispositionField } from './DispositionField';
import { EnhancedFields } from './EnhancedFields';
import { NewTripAreaField } from './NewTripAreaField';
import { OriginField } from './OriginField';
import { SpeciesField } from './SpeciesField';
import { TripHints } from './TripHints';

interface CatchEditorProps {
  /** Must not change while the editor is mounted. */
  initialDraft: CatchDraft;
  /** True when `initialDraft` was stored by an earlier process. */
  isRestored?: boolean;
}

export function CatchEditor({ initialDraft, isRestored = false }: CatchEditorProps): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();
  const catchForm = useCatchForm(initialDraft, isRestored);
  const { form, draft, isNewTrip, isEnhancedEditable, wildDailyLimit } = catchForm;
  const { control, formState } = form;
  const isAreaDetected = getCertainLocation(draft.fix) !== undefined;

  return (
    <Screen
      header={<CatchEditorHeader catchForm={catchForm} />}
      footer={<CatchEditorFooter catchForm={catchForm} errors={formState.errors} />}
    >
      {isRestored && (
        <Notice
          tone="info"
          icon="history"
          title={t('catchEditor.restored.title')}
          text={t('catchEditor.restored.text')}
        />
      )}
      {!content && (
        <Notice
          tone="warning"
          title={t('catchEditor.noContent.title')}
          text={t('catchEditor.noContent.text')}
        />
      )}
      <StaleContentNotice />
      <DeferredUpdates>
        <SpeciesField control={control} />
        <DispositionField control={control} />
        {isNewTrip && !isAreaDetected && <NewTripAreaField catchForm={catchForm} />}
        {wildDailyLimit !== undefined && !isEnhancedEditable && (
          <Section title={t('logbook.fields.origin')}>
            <OriginField control={control} question="origin" wildDailyLimit={wildDailyLimit} />
          </Section>
        )}
        <TripHints catchForm={catchForm} />
        <DetailFields catchForm={catchForm} />
        {isEnhancedEditable && <EnhancedFields catchForm={catchForm} />}
        <Deferred>
          {isNewTrip && isAreaDetected && <NewTripAreaField catchForm={catchForm} />}
        </Deferred>
      </DeferredUpdates>
    </Screen>
  );
}
