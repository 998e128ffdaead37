import { createSecureContext, type SecureContext } from 'node:tls';

import { generate } from 'selfsigned';

import { DAY_MS } from '~/contracts/duration';

export interface CertificateOptions {
  /** Days from now; negative values lie in the past. */
  startsInDays?: number;
  expiresInDays?: number;
  /** The hostname that the certificate is for, when it is not the site's. */
  hostname?: string;
  chain?: 'complete' | 'withoutIntermediate' | 'selfSigned';
}

interface KeyPair {
  key: string;
  cert: string;
}

type Extensions = NonNullable<Parameters<typeof generate>[1]>['extensions'];

const AUTHORITY_EXTENSIONS: Extensions = [
  { name: 'basicConstraints', cA: true, critical: true },
  { name: 'keyUsage', keyCertSign: true, critical: true },
];

async function createKeyPair(
  commonName: string,
  extensions: Extensions,
  issuer?: KeyPair,
  { startsInDays = -90, expiresInDays = 75 }: CertificateOptions = {}
): Promise<KeyPair> {
  const { private: key, cert } = await generate([{ name: 'commonName', value: commonName }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date(Date.now() + startsInDays * DAY_MS),
    notAfterDate: new Date(Date.now() + expiresInDays * DAY_MS),
    extensions,
    ca: issuer,
  });
  return { key, cert };
}

async function createCertificateAuthority() {
  const root = await createKeyPair('Sitepano Dev Root', AUTHORITY_EXTENSIONS);
  const intermediate = await createKeyPair('Sitepano Dev CA', AUTHORITY_EXTENSIONS, root);
  const secureContexts = new Map<string, Promise<SecureContext>>();

  async function issueCertificate(siteHostname: string, options: CertificateOptions) {
    const { hostname = siteHostname, chain = 'complete' } = options;
    const { key, cert } = await createKeyPair(
      hostname,
      [{ name: 'subjectAltName', altNames: [{ type: 2, value: hostname }] }],
      chain === 'selfSigned' ? undefined : intermediate,
      options
    );
    const certificates = chain === 'complete' ? [cert, intermediate.cert] : [cert];
    return createSecureContext({ key, cert: certificates.join('\n') });
  }

  /** Issues a hostname's certificate on first use. */
  function getSecureContext(hostname: string, options: CertificateOptions = {}) {
    const key = JSON.stringify([hostname, options]);
    const secureContext = secureContexts.get(key) ?? issueCertificate(hostname, options);
    secureContexts.set(key, secureContext);
    return secureContext;
  }

  return { rootCertificate: root.cert, getSecureContext };
}

let authority: ReturnType<typeof createCertificateAuthority> | undefined;

/** A root and an intermediate that exist only in this process's memory. */
export function getCertificateAuthority() {
  return (authority ??= createCertificateAuthority());
}
