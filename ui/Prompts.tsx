/** Questions asked in a sheet from anywhere in the app, and awaited like any other answer. */
import { createContext, use, useMemo, useState, type ReactNode } from 'react';
import { useT } from '../state/preferences';
import { provided } from '../state/provided';
import { Button } from './Button';
import type { Glyph } from './icons';
import { Divided, MenuRow } from './Menu';
import { Sheet } from './Sheet';
import { Txt } from './Txt';

export interface Choice<T> {
  value: T;
  label: string;
  icon?: Glyph;
  danger?: boolean;
}

/** Each resolves once the sheet is gone. Closing it gives undefined, or false. */
interface Prompts {
  ask<T>(
    title: string,
    content: (answer: (value?: T) => void) => ReactNode,
  ): Promise<T | undefined>;
  choose<T>(title: string, choices: Choice<T>[]): Promise<T | undefined>;
  confirm(question: {
    title: string;
    body: string;
    yes: string;
    no?: string;
    harmless?: true;
  }): Promise<boolean>;
}

interface Question {
  title: string;
  content: ReactNode;
  open: boolean;
  settle(): void;
}

const PromptsContext = createContext<Prompts | null>(null);

export const usePrompts = (): Prompts => provided(use(PromptsContext));

export function PromptsProvider({ children }: { children: ReactNode }): ReactNode {
  const t = useT();
  const [question, setQuestion] = useState<Question>();
  const close = (): void => setQuestion((last) => last && { ...last, open: false });

  const prompts = useMemo<Prompts>(() => {
    const ask: Prompts['ask'] = (title, content) =>
      new Promise((resolve) => {
        const shown = content((value) =>
          setQuestion((last) => last && { ...last, open: false, settle: () => resolve(value) }),
        );
        setQuestion({ title, content: shown, open: true, settle: () => resolve(undefined) });
      });
    return {
      ask,
      choose: (title, choices) =>
        ask(title, (answer) => (
          <Divided>
            {choices.map(({ value, ...row }) => (
              <MenuRow key={row.label} {...row} end={null} onPress={() => answer(value)} />
            ))}
          </Divided>
        )),
      confirm: ({ title, body, yes, no = t('common.cancel'), harmless }) =>
        ask<boolean>(title, (answer) => (
          <>
            <Txt>{body}</Txt>
            <Button
              kind={harmless ? 'filled' : 'danger'}
              label={yes}
              onPress={() => answer(true)}
            />
            <Button label={no} onPress={answer} />
          </>
        )).then(Boolean),
    };
  }, [t]);

  return (
    <PromptsContext value={prompts}>
      {children}
      <Sheet
        open={question?.open ?? false}
        title={question?.title ?? ''}
        onClose={close}
        onGone={question?.settle}
      >
        {question?.content}
      </Sheet>
    </PromptsContext>
  );
}
