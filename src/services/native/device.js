export const device = {
  getLanguage() {
    const [language] = new Intl.DateTimeFormat().resolvedOptions().locale.split('-');
    return language;
  },
};
