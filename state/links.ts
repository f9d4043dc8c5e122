/** Leaving the app for a page, a call or directions. */
import { webPageUrl, type WebPage } from '../core/screens';
import { useDevice } from './deviceContext';
import { useLocale, useT } from './preferences';
import { useToast } from './toast';

export function useOpenUrl(): (url: string) => void {
  const t = useT();
  const toast = useToast();
  const { openUrl } = useDevice();
  return (url) => void openUrl(url).catch(() => toast(t('common.cannotOpen')));
}

export function useOpenPage(): (page: WebPage) => void {
  const open = useOpenUrl();
  const locale = useLocale();
  const { apiUrl } = useDevice();
  return (page) => open(webPageUrl(apiUrl, page, locale));
}
