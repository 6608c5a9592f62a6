import type { Language } from '@brassard/domain/fields';
import type { LocalValue } from './localValues';

const preference = <Value>(name: string, initial: Value): LocalValue<Value> => ({
  name,
  owner: 'device',
  initial,
});

export const languageChoice = preference<Language | 'system'>('language', 'system');
export const themeChoice = preference<'light' | 'dark' | 'system'>('theme', 'system');
export const remindersChoice = preference('reminders', true);
export const stepFreeChoice = preference('stepFree', false);
