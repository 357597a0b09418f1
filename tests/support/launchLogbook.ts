import { buildUser } from '@saltchuck/domain/testing';

import { launchStores, type PhoneOptions } from './launchStores';

/** Launches the stores signed in. A second call in the same test is a restart. */
export async function launchLogbook(options: PhoneOptions = {}) {
  const phone = await launchStores({ user: buildUser(), ...options });
  const getStores = () => phone.appStore.getState().userGroup!.stores;
  const getLogbook = () => getStores().logbook.getState();

  return {
    ...phone,
    getLogbook,
    getAccount: () => getStores().account.getState(),
    async reconnectNetwork() {
      phone.server.network = 'online';
      await phone.appStore.getState().refreshStores();
    },
  };
}
