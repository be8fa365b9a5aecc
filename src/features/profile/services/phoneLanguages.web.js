// In a browser getLocales also starts up Intl's number formats, a tenth of the launch time.
export const phoneLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);
