import type { ReactNode } from 'react';
import { useGate } from '../state/accounts/gate';
import { useT } from '../state/preferences';
import { IconButton } from './Button';
import { TrashIcon } from './icons';
import { usePrompts } from './Prompts';

/** Asks `question`, and then deletes. */
export function DeleteButton({
  question,
  onDelete,
}: {
  question: string;
  onDelete(): Promise<unknown>;
}): ReactNode {
  const t = useT();
  const { confirm } = usePrompts();
  const { pass, busy } = useGate();
  const label = t('common.delete');
  const remove = async (): Promise<unknown> =>
    (await confirm({ title: question, body: t('common.noUndo'), yes: label })) && onDelete();
  return (
    <IconButton
      kind="danger"
      icon={TrashIcon}
      label={label}
      disabled={busy}
      onPress={() => pass(remove)}
    />
  );
}
