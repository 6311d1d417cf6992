import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

/** The provider signs `nonceHash`. The server gets `nonce`, so that a stolen token is useless. */
export async function createNonce(): Promise<{ nonce: string; nonceHash: string }> {
  const nonce = randomUUID();
  return { nonce, nonceHash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}
