const INVALID_URL_MESSAGE =
  'Secret SMTP_URL must be smtps://user:password@host:port, with the user and password percent-encoded';

/** Never puts `text` in an error: it holds a password, and errors are logged. */
export const parseSmtpUrl = (text: string): URL => {
  if (!URL.canParse(text)) throw new Error(INVALID_URL_MESSAGE);
  const url = new URL(text);
  // A raw "/", "?" or "#" in the password can still parse, with the user name as the host.
  const hasMisplacedHost = `${url.pathname}${url.search}${url.hash}`.includes('@');
  if (hasMisplacedHost || !['smtp:', 'smtps:'].includes(url.protocol))
    throw new Error(INVALID_URL_MESSAGE);
  return url;
};
