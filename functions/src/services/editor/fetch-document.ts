import { MAX_IMPORT_BYTES } from '@calebasse/core/editor';
import { ImportError } from '@calebasse/core/import';
import type { AxiosResponse } from 'axios';
import { type AddressPolicy, type AllowedAddress, resolveAddress } from './address-policy';

const FETCH_TIMEOUT_MS = 20_000;
const MAX_REDIRECT_COUNT = 5;

const sendRequest = async (
  { url, isSource }: AllowedAddress,
  signal: AbortSignal,
): Promise<AxiosResponse<Uint8Array>> => {
  // Imported on demand: every function shares this bundle, and only one fetches pages.
  const [{ default: axios }, { RequestFilteringHttpsAgent }] = await Promise.all([
    import('axios'),
    import('request-filtering-agent'),
  ]);
  try {
    return await axios.get<Uint8Array>(url.href, {
      // The agent refuses a non-public IP address at connection time, after the DNS look-up.
      httpsAgent: isSource ? undefined : new RequestFilteringHttpsAgent(),
      // A proxy would resolve the host itself, out of the agent's sight.
      proxy: false,
      maxRedirects: 0,
      maxContentLength: MAX_IMPORT_BYTES,
      responseType: 'arraybuffer',
      headers: { Accept: 'application/ld+json, text/html, */*', 'User-Agent': 'Calebasse' },
      validateStatus: (status) => status < 400,
      signal,
    });
  } catch (error) {
    const cause = signal.aborted ? 'timeout' : String(error);
    const reason = cause.includes('maxContentLength') ? 'too_large' : 'unreachable';
    throw new ImportError(reason, `The request to "${url.host}" failed: ${cause}`, url.host);
  }
};

/** Downloads a page or a file. Each redirect is checked against `policy` like the first address. */
export const fetchDocument = async (
  firstAddress: string,
  policy: AddressPolicy,
  timeoutMs: number = FETCH_TIMEOUT_MS,
): Promise<string> => {
  const signal = AbortSignal.timeout(timeoutMs);
  let address = resolveAddress(firstAddress, policy);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const { status, headers, data } = await sendRequest(address, signal);
    if (status < 300) return new TextDecoder().decode(data);
    address = resolveAddress(String(headers.location ?? ''), policy, address.url.href);
  }
  const message = `url redirects more than ${MAX_REDIRECT_COUNT} times`;
  throw new ImportError('unreachable', message, address.url.host);
};
