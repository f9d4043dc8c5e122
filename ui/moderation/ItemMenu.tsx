/** The menu on everything that someone else posted: flag it or block them, and a moderator's tools. */
import type { ReactNode } from 'react';
import { block, createFlag, hideItem } from '../../core/moderation/endpoints';
import { REASONS, type Target } from '../../core/moderation/flags';
import { useGate } from '../../state/accounts/gate';
import { useUser } from '../../state/accounts/session';
import { SHOWS_CONTENT } from '../../state/api/shownBy';
import { useWrite } from '../../state/api/write';
import { useT } from '../../state/preferences';
import { useToast } from '../../state/toast';
import { IconButton } from '../Button';
import { DotsThreeIcon, EyeSlashIcon, FlagIcon, LockSimpleIcon, ProhibitIcon } from '../icons';
import { usePrompts, type Choice } from '../Prompts';
import { goBack } from '../Screen';
import { useSuspend } from './useSuspend';

const FILL_A_SCREEN = ['listing', 'ride', 'business'];

export function ItemMenu({ authorId, ...target }: Target & { authorId: string | null }): ReactNode {
  const t = useT();
  const toast = useToast();
  const user = useUser();
  const { pass } = useGate();
  const { choose, confirm } = usePrompts();
  const sendFlag = useWrite(createFlag, SHOWS_CONTENT);
  const sendBlock = useWrite(block, SHOWS_CONTENT);
  const hide = useWrite(hideItem, SHOWS_CONTENT);
  const suspend = useSuspend();
  if (user && user.id === authorId) return null;

  async function flag(): Promise<void> {
    const reason = await choose(
      t('moderation.why'),
      REASONS.map((value) => ({ value, label: t(`moderation.reason.${value}`) })),
    );
    if (!reason) return;
    await sendFlag({ input: { ...target, reason } });
    toast(t('moderation.flagged'));
  }

  async function blockAuthor(userId: string): Promise<void> {
    if (
      !(await confirm({
        title: t('moderation.blockQuestion'),
        body: t('moderation.blockBody'),
        yes: t('moderation.block'),
      }))
    )
      return;
    await sendBlock({ params: { userId } });
    toast(t('moderation.blockDone'));
    if (FILL_A_SCREEN.includes(target.targetType)) goBack();
  }

  const moderates = user?.role === 'moderator';
  const choices: (Choice<() => Promise<unknown>> | false)[] = [
    { icon: FlagIcon, label: t('moderation.flag'), value: flag },
    authorId !== null && {
      icon: ProhibitIcon,
      label: t('moderation.block'),
      value: () => blockAuthor(authorId),
    },
    moderates && {
      icon: EyeSlashIcon,
      danger: true,
      label: t('moderation.hide'),
      value: () => hide({ input: target }),
    },
    moderates &&
      authorId !== null && {
        icon: LockSimpleIcon,
        danger: true,
        label: t('moderation.suspend'),
        value: () => suspend(authorId),
      },
  ];

  async function open(): Promise<void> {
    const action = await choose(
      t('common.more'),
      choices.filter((choice) => choice !== false),
    );
    if (action) pass(action);
  }

  return <IconButton icon={DotsThreeIcon} label={t('common.more')} onPress={open} />;
}
