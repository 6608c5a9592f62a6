const APP_NAME = document.title;
let holder: symbol | undefined;

export function holdPageTitle(title: string): () => void {
  const own = (holder = Symbol());
  document.title = `${title} · ${APP_NAME}`;
  // The next screen takes the title before this one lets go.
  return () => {
    if (holder === own) document.title = APP_NAME;
  };
}
