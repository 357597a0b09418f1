import { REQUEST_TIMEOUT_MS } from '../../backend/requestTimeout';
import { flushPromises, type Command, type Phone } from './simulation';

/** Starts a sync and delivers up to `messageCount` requests and responses. */
export async function syncPhone(phone: Phone, messageCount = Infinity) {
  void phone.syncLogbook();
  await flushPromises();
  for (let count = 0; count < messageCount && phone.messages.length > 0; count += 1) {
    phone.messages.shift()?.deliver();
    await flushPromises();
  }
}

export const networkCommands: Record<string, Command> = {
  syncPartially: (_simulation, phone, messageCount) => syncPhone(phone, messageCount),
  syncFully: (_simulation, phone) => syncPhone(phone),
  async dropMessage(_simulation, phone, messageIndex) {
    await syncPhone(phone, messageIndex);
    phone.messages.shift()?.drop(new Error('Message dropped'));
  },
  /** The pending requests still reach the server later. */
  expireTimeouts: () => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS),
  restartPhone: (_simulation, phone) => phone.restart(),
};
