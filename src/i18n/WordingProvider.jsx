import { createContext, useContext } from 'react';
import { I18nextProvider } from 'react-i18next';
import { wordingFor } from './wording';

const WordingContext = createContext(null);

export function WordingProvider({ locale, children }) {
  const wording = wordingFor(locale);
  return (
    <I18nextProvider i18n={wording.i18n}>
      <WordingContext value={wording}>{children}</WordingContext>
    </I18nextProvider>
  );
}

/** For components that need dates or the locale as well as `t`. */
export const useWording = () => useContext(WordingContext);
