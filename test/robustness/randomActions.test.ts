import { TEST_DOMAINS } from '@/constants/tests';
import { createRandom } from '@/lib/random';
import { computeCompositeScore, computeDomainScores } from '@/lib/scoring/sessionScores';
import { computeSessionStatuses } from '@/lib/scoring/status';
import { FULL_ERROR_MESSAGE, interceptStatements } from '@/test/database/testDatabase';
import { createSqlJsDatabaseFile, type SqlJsDatabaseFile } from '@/test/fakes/sqlJsDatabaseFile';

import { createAdjustableClock, launchApp, toAttempt } from './headlessApp';
import { type Model, type Simulation, USER_ACTIONS } from './userActions';

const ACTION_COUNT = 1000;
const SIMULATION_TIMEOUT_MS = 180_000;

async function createSimulation(seed: number, sqlJsFile: SqlJsDatabaseFile): Promise<Simulation> {
  let statementsUntilFailure: number | null = null;
  const file = interceptStatements(sqlJsFile, async (_statement, execute) => {
    if (statementsUntilFailure !== null && statementsUntilFailure-- === 0) throw new Error(FULL_ERROR_MESSAGE);
    return execute();
  });
  return {
    model: { personIds: [], activePersonId: null, sessions: [] },
    random: createRandom(seed),
    clock: createAdjustableClock(),
    file,
    repository: await launchApp(file),
    running: null,
    failStatement(index) {
      statementsUntilFailure = index;
    },
  };
}

function pickAction(simulation: Simulation) {
  const enabledActions = USER_ACTIONS.filter((action) => action.isEnabled(simulation));
  return simulation.random.pickItem(
    enabledActions.flatMap((action) => Array.from({ length: action.weight }, () => action)),
  );
}

/** Recomputes a person's history from all of the model's attempts; the database maintains it incrementally. */
function computeExpectedHistory(model: Model, personId: string) {
  const sessions = model.sessions
    .filter((session) => session.personId === personId && session.state === 'completed')
    .map(({ id, attempts }) => ({
      id,
      domainScores: computeDomainScores(
        attempts.map(({ testKey, scaled }) => ({ domain: TEST_DOMAINS[testKey], scaled })),
      ),
    }));
  return computeSessionStatuses(sessions).map(({ status }, index) => ({
    ...sessions[index],
    status,
    completionOrder: index + 1,
    compositeScore: computeCompositeScore(sessions[index].domainScores),
  }));
}

async function expectRecordsToMatchModel({ repository, model }: Simulation) {
  const { settings, persons, sessions, testResults } = await repository.readSnapshot();
  const storedModel: Model = {
    personIds: persons.map(({ id }) => id),
    activePersonId: settings.activePersonId,
    sessions: sessions.map((session) => ({
      id: session.id,
      personId: session.personId,
      package: session.package,
      state: session.state,
      attempts: testResults.filter((result) => result.sessionId === session.id).map(toAttempt),
    })),
  };
  expect(storedModel).toEqual(model);
  for (const personId of model.personIds) {
    const history = sessions.filter((session) => session.personId === personId && session.state === 'completed');
    expect(history).toMatchObject(computeExpectedHistory(model, personId));
  }
}

it.each([1, 2])(
  `matches the model after each of ${ACTION_COUNT} random actions from seed %d`,
  async (seed) => {
    const sqlJsFile = createSqlJsDatabaseFile();
    const simulation = await createSimulation(seed, sqlJsFile);
    const actionNames: string[] = [];
    const storedStatuses = new Set<unknown>();

    for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex++) {
      const action = pickAction(simulation);
      actionNames.push(action.name);
      try {
        await action.run(simulation);
        await expectRecordsToMatchModel(simulation);
        expect(sqlJsFile.selectRows('PRAGMA foreign_key_check')).toEqual([]);
      } catch (error) {
        throw new Error(`actionIndex ${actionIndex} failed after: ${actionNames.slice(-10).join(', ')}`, {
          cause: error,
        });
      }
      for (const { status } of sqlJsFile.selectRows('SELECT DISTINCT status FROM sessions')) storedStatuses.add(status);
    }

    // A sequence that omits an action or a status would prove little.
    expect(new Set(actionNames)).toEqual(new Set(USER_ACTIONS.map(({ name }) => name)));
    expect(storedStatuses).toEqual(new Set([null, 'no_baseline', 'stable', 'improving', 'attention']));
  },
  SIMULATION_TIMEOUT_MS,
);
