import { checkServerIdentity, type PeerCertificate, type TLSSocket } from 'node:tls';

import type { CertificateProblem } from '~/contracts/ssl';

export interface Certificate {
  expiresAtMs: number;
  issuer: string | null;
  problem: CertificateProblem | null;
}

const MAX_CHAIN_LENGTH = 10;

/** Decoding a certificate costs more than a request on a socket that is already open. */
const certificatesBySocket = new WeakMap<TLSSocket, Certificate | null>();

/** Reads the peer's certificate from a socket that stayed open despite failed verification. */
export function readCertificate(socket: TLSSocket, hostname: string): Certificate | null {
  const certificate = certificatesBySocket.get(socket) ?? decodeCertificate(socket, hostname);
  certificatesBySocket.set(socket, certificate);
  return certificate;
}

function decodeCertificate(socket: TLSSocket, hostname: string): Certificate | null {
  const certificate = socket.getPeerCertificate();
  const expiresAtMs = Date.parse(certificate.valid_to);
  if (Number.isNaN(expiresAtMs)) return null;
  const issuer = certificate.issuer?.O ?? certificate.issuer?.CN;
  return {
    expiresAtMs,
    issuer: issuer ? String(issuer) : null,
    problem: socket.authorized ? null : findProblem(certificate, hostname, socket),
  };
}

// OpenSSL reports one error only, and Node skips the hostname check after it. Testing the faults
// that browsers refuse first keeps an incomplete chain from hiding them.
function findProblem(
  certificate: PeerCertificate,
  hostname: string,
  socket: TLSSocket
): CertificateProblem {
  const errorCode = String(socket.authorizationError);
  if (Date.parse(certificate.valid_to) < Date.now()) return 'expired';
  if (Date.parse(certificate.valid_from) > Date.now()) return 'notYetValid';
  if (errorCode === 'DEPTH_ZERO_SELF_SIGNED_CERT') return 'selfSigned';
  if (checkServerIdentity(hostname, certificate)) return 'wrongHost';
  if (errorCode === 'UNABLE_TO_VERIFY_LEAF_SIGNATURE') return 'incompleteChain';
  if (errorCode === 'UNABLE_TO_GET_ISSUER_CERT_LOCALLY' && hasIssuerUrl(socket)) {
    return 'incompleteChain';
  }
  return 'untrusted';
}

/** Whether the last certificate that the server sent tells browsers where to get its issuer. */
function hasIssuerUrl(socket: TLSSocket): boolean {
  let certificate = socket.getPeerCertificate(true);
  for (let index = 0; index < MAX_CHAIN_LENGTH && certificate.issuerCertificate; index++) {
    certificate = certificate.issuerCertificate;
  }
  return certificate.infoAccess?.['CA Issuers - URI'] !== undefined;
}
