import type { ReactNode } from 'react';
import { updateMe } from '../../core/accounts/endpoints';
import type { User } from '../../core/accounts/user';
import { displayPhone } from '../../core/phone';
import { useAccountWrite } from '../../state/accounts/account';
import { useUploads } from '../../state/media/uploads';
import { useT } from '../../state/preferences';
import { FormScreen } from '../form/FormScreen';
import { Submit } from '../form/Submit';
import { useForm } from '../form/useForm';
import { PhotosField, asPhotos } from '../media/PhotosField';
import { Panel } from '../Panel';
import { goBack } from '../Screen';
import { NameField, WhatsAppField } from './fields';
import { WithAccount } from './WithAccount';

function ProfileForm({ user }: { user: User }): ReactNode {
  const t = useT();
  const uploads = useUploads();
  const update = useAccountWrite(updateMe);
  const form = useForm({
    schema: updateMe.input,
    initial: {
      displayName: user.displayName,
      whatsapp: displayPhone(user.whatsapp ?? ''),
      avatar: asPhotos(user.avatarUrl),
    },
    save: async (input, { avatar }) =>
      update({ input: { ...input, avatarUrl: await uploads.urlOf(avatar[0] ?? null) } }),
    onSaved: goBack,
  });
  return (
    <FormScreen
      form={form}
      title={t('accounts.editProfile')}
      footer={<Submit form={form} label={t('common.save')} />}
    >
      <Panel>
        <NameField />
        <WhatsAppField optional />
        <PhotosField name="avatar" optional label={t('media.photo')} uploads={uploads} />
      </Panel>
    </FormScreen>
  );
}

export function ProfileEditor(): ReactNode {
  return (
    <WithAccount title={useT()('accounts.editProfile')}>
      {(user) => <ProfileForm user={user} />}
    </WithAccount>
  );
}
