import type { PlannedReminder } from '@saltchuck/domain';
import { omit, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { limitAsync } from 'es-toolkit/promise';
import { z } from 'zod';

import { formatReminder } from '@/locales/formatSurveys';

import type { PushService } from '../device/pushService';
import type { ValueStorage } from '../storage/valueStorage';

const DELIVERIES_KEY = 'reminderDeliveries';

/** The epoch milliseconds at which each reminder appeared or is scheduled to, by reminder id. */
const deliveriesSchema = z.record(z.string(), z.number());
type Deliveries = z.infer<typeof deliveriesSchema>;

interface ReminderSchedulerOptions {
  userId: string;
  pushService: PushService;
  storage: ValueStorage;
  signal: AbortSignal;
  /** Returns the reminders that should be shown or scheduled at `now`. */
  getPlan: (now: Date) => PlannedReminder[];
}

interface ReminderScheduler {
  loadDeliveries: () => Promise<void>;
  /** Makes the phone's notifications match the plan, without showing any of them twice. */
  applyPlan: () => Promise<void>;
  /** Runs after any `applyPlan` in progress, so that nothing is scheduled after it. */
  cancelReminders: () => Promise<void>;
}

export function createReminderScheduler({
  userId,
  pushService,
  storage,
  signal,
  getPlan,
}: ReminderSchedulerOptions): ReminderScheduler {
  let deliveries: Deliveries = {};

  // A notification failure must not fail a refresh, a submission or a sign-out. What was not
  // delivered is not recorded, so the next `applyPlan` retries it.
  const enqueueTask = limitAsync(async (task: () => Promise<void>) => {
    await Promise.allSettled([task()]);
  }, 1);

  async function saveDeliveries(newDeliveries: Deliveries): Promise<void> {
    if (isEqual(newDeliveries, deliveries)) return;
    deliveries = newDeliveries;
    await storage.writeValue(DELIVERIES_KEY, deliveries);
  }

  async function deliverReminder({ id, assignment, state, time }: PlannedReminder): Promise<void> {
    const message = { id, assignmentId: assignment.id, ...formatReminder(assignment, state) };
    if (time) await pushService.schedule(userId, message, time);
    else await pushService.send(userId, message);
    await saveDeliveries({ ...deliveries, [id]: time?.getTime() ?? Date.now() });
  }

  async function applyPlan(): Promise<void> {
    if (signal.aborted) return;
    const now = new Date();
    const plan = getPlan(now);
    const pastDeliveries = pickBy(deliveries, (timeMs) => timeMs <= now.getTime());

    for (const [id, timeMs] of Object.entries(deliveries)) {
      const reminder = plan.find((candidate) => candidate.id === id);
      const isDelivered = id in pastDeliveries;
      if (reminder && (isDelivered || reminder.time?.getTime() === timeMs)) continue;
      await pushService.cancel(id);
      if (!isDelivered) await saveDeliveries(omit(deliveries, [id]));
    }

    // Scheduled reminders are scheduled again, because Android drops them on a force stop.
    const undeliveredReminders = plan.filter(({ id }) => !(id in pastDeliveries));
    await Promise.allSettled(undeliveredReminders.map(deliverReminder));
  }

  return {
    async loadDeliveries() {
      deliveries = (await storage.readValue(DELIVERIES_KEY, deliveriesSchema)) ?? {};
      // The system can deliver a reminder slightly before its scheduled time.
      const unsubscribe = pushService.onReceive(({ message }) => {
        void enqueueTask(() => saveDeliveries({ ...deliveries, [message.id]: Date.now() }));
      });
      signal.addEventListener('abort', unsubscribe);
    },
    applyPlan: () => enqueueTask(applyPlan),
    cancelReminders: () => enqueueTask(() => pushService.cancelAll()),
  };
}
