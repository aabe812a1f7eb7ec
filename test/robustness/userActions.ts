import { PACKAGE_TESTS } from '@/constants/tests';
import type { Random } from '@/lib/random';
import { buildNewSession, buildPerson } from '@/test/builders/records';
import type { PackageKey, SessionState } from '@/types/records';
import type { Repository } from '@/types/repository';
import type { DatabaseFile } from '@/types/storage';

import {
  type AdjustableClock,
  type Attempt,
  createAttempt,
  enterScoredRound,
  launchApp,
  openRunner,
  type RunningSession,
  submitAttempt,
} from './headlessApp';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const MAX_PERSON_COUNT = 3;
/** BEGIN, 2 inserts and COMMIT for the result, then 8 statements if it completes the session. */
const MAX_SAVE_STATEMENT_COUNT = 12;

export interface ModelSession {
  id: string;
  personId: string;
  package: PackageKey;
  state: SessionState;
  attempts: Attempt[];
}

/** What the database must contain. `sessions` is in order of creation, which for one person is completion order. */
export interface Model {
  personIds: string[];
  activePersonId: string | null;
  sessions: ModelSession[];
}

export interface Simulation {
  model: Model;
  random: Random;
  clock: AdjustableClock;
  file: DatabaseFile;
  repository: Repository;
  /** Null unless the Test Runner screen is open. */
  running: RunningSession | null;
  /** Makes the statement at `index` from now fail. Null cancels the failure. */
  failStatement(index: number | null): void;
}

/** `run` applies the action to both the app and the model. `weight` is its relative frequency while it is enabled. */
export interface UserAction {
  name: string;
  weight: number;
  isEnabled(simulation: Simulation): boolean;
  run(simulation: Simulation): Promise<void>;
}

function isOpen({ state }: { state: SessionState }): boolean {
  return state === 'in_progress' || state === 'paused';
}

const isInRunner = ({ running }: Simulation) => running !== null;
const isOnHome = ({ running, model }: Simulation) => running === null && model.activePersonId !== null;

function findOpenSession({ model }: Simulation): ModelSession | undefined {
  return model.sessions.find((session) => session.personId === model.activePersonId && isOpen(session));
}

function listFinishedSessions({ model }: Simulation): ModelSession[] {
  return model.sessions.filter((session) => session.personId === model.activePersonId && !isOpen(session));
}

function getRunningSession(simulation: Simulation): { running: RunningSession; session: ModelSession } {
  const session = findOpenSession(simulation);
  if (!simulation.running || !session) throw new Error('the action requires a running session');
  return { running: simulation.running, session };
}

async function startSession(simulation: Simulation) {
  const { model, random, repository, clock } = simulation;
  const openSession = findOpenSession(simulation);
  if (openSession) {
    await repository.setSessionState(openSession.id, 'abandoned');
    openSession.state = 'abandoned';
  }
  const session = buildNewSession({
    personId: String(model.activePersonId),
    package: random.pickItem(['quick', 'standard']),
    startedAt: new Date(clock.getEpochMs()).toISOString(),
  });
  await repository.createSession(session);
  simulation.running = await openRunner(repository, session.id, clock);
  model.sessions.push({
    id: session.id,
    personId: session.personId,
    package: session.package,
    state: 'in_progress',
    attempts: [],
  });
}

async function resumeSession(simulation: Simulation) {
  const { model, repository, clock } = simulation;
  const storedSession = await repository.getOpenSession(String(model.activePersonId));
  simulation.running = await openRunner(repository, String(storedSession?.id), clock);
  getRunningSession(simulation).session.state = 'in_progress';
}

async function finishTest(simulation: Simulation, failureIndex: number | null = null) {
  const { running, session } = getRunningSession(simulation);
  await enterScoredRound(running);
  const attempt = createAttempt(running, simulation.random.nextInteger(40, 100));
  simulation.failStatement(failureIndex);
  await submitAttempt(running, attempt);
  simulation.failStatement(null);

  const testKeys = PACKAGE_TESTS[session.package];
  session.attempts.push({ ...attempt, testKey: testKeys[session.attempts.length] });
  session.state = session.attempts.length === testKeys.length ? 'completed' : 'in_progress';
  if (session.state === 'completed') simulation.running = null;
}

function finishTestWithFailure(simulation: Simulation) {
  return finishTest(simulation, simulation.random.nextInteger(0, MAX_SAVE_STATEMENT_COUNT - 1));
}

async function pauseSession(simulation: Simulation) {
  const { running, session } = getRunningSession(simulation);
  await running.runner.pauseSession();
  session.state = 'paused';
}

async function backgroundAppDuringRound(simulation: Simulation) {
  const { running, session } = getRunningSession(simulation);
  await enterScoredRound(running);
  await running.runner.handleLifecycleChange('background');
  simulation.clock.addMilliseconds(simulation.random.pickItem([1, 3, 45]) * MINUTE_MS);
  await running.runner.handleLifecycleChange('active');
  session.state = 'paused';
}

async function quitSession(simulation: Simulation) {
  const { running, session } = getRunningSession(simulation);
  await running.runner.pauseSession();
  await simulation.repository.setSessionState(session.id, 'abandoned');
  simulation.running = null;
  session.state = 'abandoned';
}

async function restartApp(simulation: Simulation) {
  simulation.running = null;
  simulation.repository = await launchApp(simulation.file);
}

async function changeClock({ clock, random }: Simulation) {
  clock.addMilliseconds(random.nextInteger(-60, 90) * DAY_MS);
}

async function deleteSession(simulation: Simulation) {
  const { model, random, repository } = simulation;
  const { id } = random.pickItem(listFinishedSessions(simulation));
  await repository.deleteSession(id);
  model.sessions = model.sessions.filter((session) => session.id !== id);
}

async function addPerson({ model, repository }: Simulation) {
  const person = buildPerson();
  await repository.createPerson(person);
  model.personIds.push(person.id);
  model.activePersonId = person.id;
}

async function switchPerson({ model, random, repository }: Simulation) {
  model.activePersonId = random.pickItem(model.personIds);
  await repository.updateSettings({ activePersonId: model.activePersonId });
}

async function deletePerson({ model, random, repository }: Simulation) {
  const personId = random.pickItem(model.personIds);
  await repository.deletePerson(personId);
  model.personIds = model.personIds.filter((id) => id !== personId);
  model.sessions = model.sessions.filter((session) => session.personId !== personId);
  if (model.activePersonId === personId) model.activePersonId = model.personIds[0] ?? null;
}

function defineAction(run: UserAction['run'], weight: number, isEnabled: UserAction['isEnabled']): UserAction {
  return { name: run.name, weight, isEnabled, run };
}

export const USER_ACTIONS: UserAction[] = [
  defineAction(startSession, 12, isOnHome),
  defineAction(resumeSession, 24, (simulation) => isOnHome(simulation) && findOpenSession(simulation) !== undefined),
  defineAction(finishTest, 40, isInRunner),
  defineAction(finishTestWithFailure, 10, isInRunner),
  defineAction(pauseSession, 5, isInRunner),
  defineAction(backgroundAppDuringRound, 4, isInRunner),
  defineAction(quitSession, 1, isInRunner),
  defineAction(restartApp, 4, () => true),
  defineAction(changeClock, 4, () => true),
  defineAction(deleteSession, 4, (simulation) => isOnHome(simulation) && listFinishedSessions(simulation).length > 0),
  defineAction(addPerson, 2, ({ running, model }) => running === null && model.personIds.length < MAX_PERSON_COUNT),
  defineAction(switchPerson, 5, isOnHome),
  defineAction(deletePerson, 1, isOnHome),
];
