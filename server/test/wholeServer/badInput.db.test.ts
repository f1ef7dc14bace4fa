import { seededRandom } from '@certspar/core';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { createLog } from '../../src/log';
import { times } from '../community';
import { createSaboteur } from './badValues';
import { callRoute, documentedRoutes, eventRules, routeRules } from './calls';
import { suiteWithVeteran } from './veteran';

// For a longer hunt: BAD_INPUT_SEED=7 BAD_INPUT_ROUNDS=50 npx vitest run badInput --testTimeout 0
const { BAD_INPUT_SEED = 1, BAD_INPUT_ROUNDS = 2 } = process.env;
const AT_ONCE = 6;
// An empty bank that is out of budget also answers 503, and means to.
const FAULTS = [undefined, 'internal', 'unavailable', 'mail_unavailable', 'store_unreachable'];

const loggedErrors = [];
const log = createLog('error', { write: (line) => loggedErrors.push(line) });
const server = suiteWithVeteran({ log });

function newSaboteur() {
  const ids = JSON.stringify([server.owned, server.friend.id]).match(/[\da-f]{8}-[\da-f-]{27}/g);
  return createSaboteur(seededRandom(Number(BAD_INPUT_SEED)), [...new Set(ids)]);
}

/** Makes each kind of call in every round, several at once, and holds all replies to the rule. */
async function expectNoFault(names, call) {
  const outcomes = [];
  for (let round = 0; round < BAD_INPUT_ROUNDS; round++) {
    for (const name of names) outcomes.push(...(await times(AT_ONCE, () => call(name))));
  }
  expect(outcomes.filter(({ code }) => FAULTS.includes(code))).toEqual([]);
  expect(loggedErrors).toEqual([]);
  // Input that never got past the schemas would show nothing about the services.
  const taken = outcomes.filter(({ code }) => code !== 'invalid_input');
  expect(taken.length).toBeGreaterThan(outcomes.length / 3);
  expect(taken.length).toBeLessThan(outcomes.length);
}

it('answers or refuses bad input on every socket event', async () => {
  const { pick, bend } = newSaboteur();
  const rules = eventRules(server.owned);
  await expectNoFault(server.hub.eventNames, async (name) => {
    const sent = bend(z.toJSONSchema(server.hub.schemaOf(name), { io: 'input' }), rules[name].body);
    const { ok, error } = await pick([server.veteran, server.friend]).socket.emitWithAck(
      name,
      sent,
    );
    return { name, sent, code: ok ? 'ok' : error.code };
  });
  for (const { socket } of [server.veteran, server.friend]) {
    await socket.emitWithAck('queue:cancel');
    await socket.emitWithAck('battle:leave', await socket.emitWithAck('battle:resume'));
  }
});

it('answers or refuses bad input on every route', async () => {
  const { pick, bend, damage } = newSaboteur();
  const [routes, rules] = [await documentedRoutes(server), routeRules(server.owned)];
  const operator = await server.learner({ role: 'operator' });
  const unboarded = await server.learner({ targetCertId: null });

  function inputFor({ parameters = [], requestBody }, rule) {
    const sent = { query: {}, type: rule.type };
    for (const { name, schema, in: place } of parameters) {
      if (place === 'path') sent.id = bend(schema, rule.id);
      else if (pick([true, true, false])) sent.query[name] = bend(schema, undefined, name);
    }
    if (Buffer.isBuffer(rule.body)) return { ...sent, body: damage(rule.body) };
    if (!requestBody) return sent;
    const type = 'application/json';
    return {
      ...sent,
      type,
      body: JSON.stringify(bend(requestBody.content[type].schema, rule.body)),
    };
  }

  function callerOf(name) {
    if (name === 'DELETE /v1/me') return server.learner();
    if (rules[name].access === 'operator') return operator;
    return pick([server.veteran, server.veteran, server.friend, unboarded]);
  }

  async function call(name) {
    const sent = inputFor(routes[name], rules[name]);
    const { status, body } = await callRoute(await callerOf(name), name, sent);
    return { name, sent, code: status < 400 ? 'ok' : body.error?.code };
  }

  // What destroys things goes last, or the other calls would find nothing to work on.
  const destroys = (name) => /^DELETE|operator|blocks/.test(name);
  await expectNoFault(
    Object.keys(routes).filter((name) => !destroys(name)),
    call,
  );
  await expectNoFault(Object.keys(routes).filter(destroys), call);
});
