// Browsers have Intl.PluralRules, and are spared the download.
export {};
