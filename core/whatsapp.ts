/** The two addresses of a chat with a first line ready to send: the app's, and the web's. */
export function chatLinks(e164: string, line: string): { app: string; web: string } {
  const digits = e164.slice(1);
  const text = encodeURIComponent(line);
  return {
    app: `whatsapp://send?phone=${digits}&text=${text}`,
    web: `https://wa.me/${digits}?text=${text}`,
  };
}
