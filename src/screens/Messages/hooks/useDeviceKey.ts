import { useAccount } from '../../../hooks/useAccount';
import { useLocalQuery } from '../../../hooks/useRecords';

/** error is set when the keychain cannot be read. */
export function useDeviceKey() {
  const { id, keyring } = useAccount();

  return useLocalQuery(['deviceKey'], ['profiles'], async database => {
    const publicKey = await keyring.getPublicKey();
    const profile = await database.findRecord('profiles', id);
    return { publicKey, isSuperseded: await keyring.isSuperseded(profile?.publicKey ?? null) };
  });
}
