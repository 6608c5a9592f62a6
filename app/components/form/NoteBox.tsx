import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Platform } from 'react-native';
import { EntryFrame } from './entry';
import { TextBox } from './TextBox';

const SAVE_AFTER_PAUSE_MS = 700;
const SHOW_COUNT_FROM = 0.9;

/** A phone's text box grows with its text unasked. */
const growing = Platform.select<object>({ web: { fieldSizing: 'content' }, default: {} });

interface NoteBoxProps {
  text: string;
  maxLength: number;
  onSave(text: string): unknown;
}

/** A private note that saves itself at each pause, and when the user leaves. Give it its subject's id as `key`. */
export function NoteBox({ text, maxLength, onSave }: NoteBoxProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<string>();
  const unsaved = useRef<string>(undefined);
  // Once a draft is saved, the box follows the saved text again, which another phone may change.
  if (draft === text) setDraft(undefined);

  function save() {
    if (unsaved.current !== undefined) onSave(unsaved.current);
    unsaved.current = undefined;
  }
  const saveLatest = useEffectEvent(save);
  const shown = draft ?? text;

  useEffect(() => {
    const timer = setTimeout(() => saveLatest(), SAVE_AFTER_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveLatest());
    return () => {
      subscription.remove();
      saveLatest();
    };
  }, []);

  return (
    <EntryFrame
      label={t('agenda.detail.note')}
      hint={t('agenda.detail.noteHint')}
      aside={shown.length >= maxLength * SHOW_COUNT_FROM ? `${shown.length} / ${maxLength}` : undefined}
    >
      <TextBox
        multiline
        label={t('agenda.detail.note')}
        value={shown}
        maxLength={maxLength}
        onChangeText={(typed) => setDraft((unsaved.current = typed))}
        onBlur={save}
        style={growing}
      />
    </EntryFrame>
  );
}
