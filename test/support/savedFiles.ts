import type { Page } from '@playwright/test';

/** The files that the web build keeps, by name. */
export const savedFiles = (page: Page): Promise<Record<string, string>> =>
  page.evaluate(async () => {
    const resultOf = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const files = (await resultOf(indexedDB.open('brassard'))).transaction('files').objectStore('files');
    const [names, contents] = await Promise.all([
      resultOf(files.getAllKeys()),
      resultOf<unknown[]>(files.getAll()),
    ]);
    return Object.fromEntries(
      contents.map((content, index) => [names[index], typeof content === 'string' ? content : 'bytes']),
    );
  });
