import { setStringAsync } from 'expo-clipboard';
import type { Contact } from '../../core/accounts/user';
import type { ArgsOf, Endpoint } from '../../core/api/endpoint';
import { displayPhone } from '../../core/phone';
import { ltr } from '../../core/text';
import { chatLinks } from '../../core/whatsapp';
import { useGate } from '../../state/accounts/gate';
import { useWrite } from '../../state/api/write';
import { useDevice } from '../../state/deviceContext';
import { useT } from '../../state/preferences';
import { useToast } from '../../state/toast';
import { Button } from '../Button';
import { CopyIcon, WhatsappLogoIcon, type Glyph } from '../icons';
import { usePrompts } from '../Prompts';
import { Txt } from '../Txt';

export interface ChatButton {
  icon: Glyph;
  label: string;
  busy: boolean;
  onPress(): void;
}

/**
 * The props of a button that asks a contact endpoint for a number and opens WhatsApp with `line`.
 * Without the app it opens the web chat, and without that it shows the number to copy.
 */
export function useWhatsApp<E extends Endpoint & { output: { type?: Contact } }>(
  endpoint: E,
  args: ArgsOf<E>,
  line: string,
): ChatButton {
  const t = useT();
  const toast = useToast();
  const { openUrl } = useDevice();
  const { ask } = usePrompts();
  const { pass, busy } = useGate();
  const getContact = useWrite(endpoint);

  async function offerToCopy(number: string): Promise<void> {
    const copy = await ask<true>(t('accounts.chat.failed'), (answer) => (
      <>
        <Txt size="title" centred selectable>
          {ltr(number)}
        </Txt>
        <Button
          kind="filled"
          icon={CopyIcon}
          label={t('accounts.chat.copy')}
          onPress={() => answer(true)}
        />
      </>
    ));
    if (copy && (await setStringAsync(number))) toast(t('accounts.chat.copied'));
  }

  async function chat(): Promise<void> {
    const { whatsapp } = (await getContact(args)) as Contact;
    const links = chatLinks(whatsapp, line);
    await openUrl(links.app)
      .catch(() => openUrl(links.web))
      .catch(() => offerToCopy(displayPhone(whatsapp)));
  }

  return {
    icon: WhatsappLogoIcon,
    label: t('accounts.chat.open'),
    busy,
    onPress: () => pass(chat),
  };
}
