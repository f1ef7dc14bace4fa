import { setTimeout as sleep } from 'node:timers/promises';
import { seedQuestions } from './questions';

let certificationsUsed = 0;

/** A certification that no other test of the file queues on, so that tests can run side by side. */
export async function ownCertification({ db }, questionCount = 5) {
  const next = db.selectFrom('certifications').select('id').orderBy('id');
  const { id } = await next.offset(certificationsUsed++).limit(1).executeTakeFirstOrThrow();
  await seedQuestions(db, id, questionCount);
  return id;
}

export async function newPlayer(server, url = server.url) {
  const learner = await server.learner();
  return { ...learner, socket: await learner.connect(url) };
}

/** Two new players in a battle. `urls` says where each connects. */
export async function startBattle(server, { ranked = true, urls = [], certId } = {}) {
  certId ??= await ownCertification(server);
  const players = await Promise.all([0, 1].map((index) => newPlayer(server, urls[index])));
  for (const { socket } of players) socket.emit('queue:join', { certId, ranked });
  for (const player of players) {
    const { battleId, side } = await player.socket.next('battle:start');
    Object.assign(player, { battleId, side, certId });
  }
  return players;
}

/** Answers a `battle:question` from a seeded bank, and returns the acknowledgement. */
export function answer(socket, { battleId, question }, isRight = true) {
  const choiceIndex = question.choices.findIndex((choice) => (choice === 'Right') === isRight);
  return socket.emitWithAck('battle:answer', { battleId, questionId: question.id, choiceIndex });
}

export async function answerNext(socket, { isRight = true, thinkMs = 0 } = {}) {
  const open = await socket.next('battle:question');
  await sleep(thinkMs);
  return answer(socket, open, isRight);
}

export const heardOf = (socket, name) => socket.heard.filter(({ event }) => event === name);
