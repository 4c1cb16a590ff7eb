import { ImportError } from '@calebasse/core/import';

export interface AddressPolicy {
  sourceUrl: string | null;
  /** Exact host names, with a port where it is not 443. */
  allowedHosts: string[];
}

export interface AllowedAddress {
  url: URL;
  /** The operator wrote this very address in the settings, so it may be an internal one. */
  isSource: boolean;
}

/** Resolves `address` against `baseUrl`. Throws `ImportError` unless the policy allows it. */
export const resolveAddress = (
  address: string,
  { sourceUrl, allowedHosts }: AddressPolicy,
  baseUrl?: string,
): AllowedAddress => {
  if (!URL.canParse(address, baseUrl)) {
    throw new ImportError('invalid_url', 'url is not an absolute URL');
  }
  const url = new URL(address, baseUrl);
  const source = sourceUrl && URL.canParse(sourceUrl) ? new URL(sourceUrl) : null;
  if (url.href === source?.href) return { url, isSource: true };

  if (url.protocol !== 'https:' || url.username || url.password) {
    throw new ImportError('invalid_url', 'url must use https and hold no credentials');
  }
  if (url.host !== source?.host && !allowedHosts.includes(url.host)) {
    const message = `Host "${url.host}" is not in IMPORT_ALLOWED_HOSTS`;
    throw new ImportError('address_not_allowed', message, url.host);
  }
  return { url, isSource: false };
};
