import { MAX_VISIT_NOTE_LENGTH } from '@brassard/domain/exhibitors/limits';
import type { NamedFirm } from '@brassard/domain/exhibitors/visits';
import { useTranslation } from 'react-i18next';
import { NoteBox } from '~/components/form/NoteBox';
import { TextColumn } from '~/components/largeText';
import { SectionHeading } from '~/components/SectionHeading';
import { Column, Row } from '~/components/Stack';
import { useSaveVisitNote, useVisitNote } from '~/store/api/exhibitors';
import { VisitedButton } from './VisitedButton';

export function VisitNote({ firm, noteOnly }: { firm: NamedFirm; noteOnly?: boolean }) {
  const { t } = useTranslation();
  const saveNote = useSaveVisitNote();
  const note = useVisitNote(firm.id);
  return (
    <Column gap="xs">
      {!noteOnly && (
        <Row wrap>
          <TextColumn least={100}>
            <SectionHeading title={t('exhibitors.visit.title')} />
          </TextColumn>
          <VisitedButton firm={firm} />
        </Row>
      )}
      {note !== undefined && (
        <NoteBox
          key={firm.id}
          text={note}
          maxLength={MAX_VISIT_NOTE_LENGTH}
          onSave={(text) => saveNote(firm, text)}
        />
      )}
    </Column>
  );
}
