import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Formatter } from '../domain/formatter';
import { useServices } from '../services/ServicesContext';
import { useAppStatusChange } from '../services/useAppStatusChange';
import { useRequiredContext } from '../services/useRequiredContext';

const FormatterContext = createContext<Formatter | null>(null);
FormatterContext.displayName = 'FormatterContext';

export function FormatterProvider({ children }: PropsWithChildren): ReactNode {
  const { display } = useServices();
  const [formatter, setFormatter] = useState(() => new Formatter(display.getLocale()));

  useAppStatusChange((status) => {
    // The locale and time zone can change in the background, and an Intl object keeps the old ones.
    if (status === 'active') setFormatter(new Formatter(display.getLocale()));
  });

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext);
}
