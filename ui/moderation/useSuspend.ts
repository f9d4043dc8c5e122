import { suspend } from '../../core/moderation/endpoints';
import { SHOWS_CONTENT } from '../../state/api/shownBy';
import { useWrite } from '../../state/api/write';
import { useT } from '../../state/preferences';
import { useToast } from '../../state/toast';
import { usePrompts } from '../Prompts';

/** Suspends an account, after asking. */
export function useSuspend(): (userId: string) => Promise<void> {
  const t = useT();
  const toast = useToast();
  const { confirm } = usePrompts();
  const send = useWrite(suspend, SHOWS_CONTENT);
  return async (userId) => {
    if (
      !(await confirm({
        title: t('moderation.suspendQuestion'),
        body: t('moderation.suspendBody'),
        yes: t('moderation.suspend'),
      }))
    )
      return;
    await send({ params: { userId } });
    toast(t('moderation.suspendDone'));
  };
}
