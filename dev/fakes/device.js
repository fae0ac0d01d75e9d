export function createFakeDevice({ language = 'en' } = {}) {
  return { getLanguage: () => language };
}
