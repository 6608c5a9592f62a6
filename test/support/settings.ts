export const TEST_SETTINGS = {
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Sample Congress <congress@example.org>',
  APP_SECRET: 'a secret that only tests use',
  PUBLIC_URL: 'https://congress.example.org',
  LOG_LEVEL: 'error',
};
