import { MAX_PENDING_REMINDERS } from '@/constants/reminders';
import { getDisplayName } from '@/lib/persons/name';
import type { NotificationService } from '@/types/notifications';
import type { IsoDateTime, ReminderSetting } from '@/types/records';
import type { Repository } from '@/types/repository';
import type { Clock } from '@/types/services';

import { toDayNumber } from './calendar';
import { getReminderIdentifier, planReminder, type ReminderSource } from './planReminder';

export interface ReminderDependencies {
  repository: Repository;
  notifications: NotificationService;
  clock: Clock;
}

export interface Reconciliation {
  /** Notifications that the system refused to schedule or cancel. */
  failedIdentifiers: string[];
  /** Notifications that are left unscheduled because 64 others are due earlier. */
  overLimitIdentifiers: string[];
}

const queueTails = new WeakMap<NotificationService, Promise<unknown>>();

/**
 * Makes the system's pending notifications, and each stored `notificationId`, match the database. Idempotent. Calls
 * for the same `notifications` run one at a time. Rejects if the database or the pending list fails.
 */
export function reconcileReminders(dependencies: ReminderDependencies): Promise<Reconciliation> {
  const { notifications } = dependencies;
  const result = Promise.allSettled([queueTails.get(notifications)]).then(() => runReconciliation(dependencies));
  queueTails.set(notifications, result);
  return result;
}

export async function getProfileSavedAt(repository: Repository, personId: string): Promise<IsoDateTime | null> {
  const [latestProfile] = await repository.listLatestRiskProfiles(personId, 1);
  return latestProfile?.savedAt ?? null;
}

async function runReconciliation({ repository, notifications, clock }: ReminderDependencies): Promise<Reconciliation> {
  const settings = await repository.listReminderSettings();
  const enabledSettings = settings.filter(({ enabled }) => enabled);
  const canSchedule = enabledSettings.length > 0 && (await notifications.getPermission()) === 'granted';
  const sources = canSchedule ? await loadSources(repository, enabledSettings) : [];
  const pendingReminders = await notifications.listPending();

  const deviceTime = { nowEpochMs: clock.getEpochMs(), timeZone: clock.getTimeZone() };
  const allPlans = sources
    .flatMap((source) => planReminder(source, pendingReminders, deviceTime) ?? [])
    .sort((first, second) => toDayNumber(first.dueDate) - toDayNumber(second.dueDate));
  const plans = allPlans.slice(0, MAX_PENDING_REMINDERS);

  const failedIdentifiers: string[] = [];
  for (const { identifier } of pendingReminders) {
    if (plans.some(({ notification }) => notification.identifier === identifier)) continue;
    await notifications.cancel(identifier).catch(() => failedIdentifiers.push(identifier));
  }

  // An unchanged reminder is scheduled again too: Android still lists it after a force stop has removed its alarm.
  const notificationIds = new Map<string, string>();
  for (const { notification, keepsPending } of plans) {
    const { identifier } = notification;
    try {
      notificationIds.set(identifier, keepsPending ? identifier : await notifications.schedule(notification));
    } catch {
      failedIdentifiers.push(identifier);
    }
  }

  for (const setting of settings) {
    const notificationId = notificationIds.get(getReminderIdentifier(setting)) ?? null;
    if (notificationId === setting.notificationId) continue;
    await repository.setReminderNotificationId(setting.personId, setting.kind, notificationId);
  }

  const overLimitIdentifiers = allPlans.slice(MAX_PENDING_REMINDERS).map(({ notification }) => notification.identifier);
  return { failedIdentifiers, overLimitIdentifiers };
}

async function loadSources(repository: Repository, settings: ReminderSetting[]): Promise<ReminderSource[]> {
  const sources: ReminderSource[] = [];
  const persons = await repository.listPersons();
  for (const person of persons) {
    for (const setting of settings.filter(({ personId }) => personId === person.id)) {
      const profileSavedAt = setting.kind === 'annual_profile' ? await getProfileSavedAt(repository, person.id) : null;
      sources.push({ setting, personName: getDisplayName(person, persons), profileSavedAt });
    }
  }
  return sources;
}
