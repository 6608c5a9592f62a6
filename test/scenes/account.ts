import type { Page } from '@playwright/test';
import type { Scene } from './scene';
import { goOffline, press, sees } from './steps';

async function askForCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await press(page, 'Send code');
}

export const scenes: Scene[] = [
  { name: 'Sign-in', as: 'nobody', path: '' },
  {
    name: 'Not registered',
    as: 'nobody',
    path: '',
    async act(page) {
      await askForCode(page, 'nobody@example.org');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'Sign-in code',
    as: 'nobody',
    path: '',
    async act(page) {
      await askForCode(page, 'a.okonjo@example.org');
      await page.getByRole('textbox', { name: '6-digit code' }).fill('4819');
    },
  },
  { name: 'Profile setup', as: 'newcomer', path: '' },
  { name: 'More', path: 'more' },
  { name: 'More for staff', as: 'staff', path: 'more' },
  { name: 'My profile', path: 'my-profile' },
  { name: 'Edit profile', path: 'profile' },
  { name: 'Country picker', path: 'profile', act: (page) => press(page, 'Country') },
  { name: 'Settings', path: 'settings' },
  { name: 'Delete account', path: 'settings', act: (page) => press(page, 'Delete my account') },
  { name: 'Sign out', path: 'settings', act: (page) => press(page, 'Sign out') },
  { name: 'Help', path: 'help', act: (page) => press(page, 'What works without') },
  { name: 'Privacy notice', path: 'privacy' },
  {
    name: 'Saved data offline',
    path: 'settings',
    async act(page) {
      await goOffline(page);
      await page.getByRole('switch', { name: 'Mail me' }).click();
      await press(page, 'Back');
      await press(page, 'Saved data');
      await sees('Offline')(page);
    },
  },
];
