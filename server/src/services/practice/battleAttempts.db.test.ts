import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { CERT_ID } from '../../../test/learners';
import { seedQuestions } from '../../../test/questions';
import { suiteServer } from '../../../test/testServer';
import { findSeenBits, hasSeen } from '../../db/queries/practice/seenQuestions';
import { bankIndex } from '../bankIndex';
import { recordBattleAttempts } from './battleAttempts';

const server = suiteServer();

it("enters a battle once into each player's history, review queue and streak", async () => {
  const [first, second] = (await seedQuestions(server.db, CERT_ID, 1_030)).slice(1_023);
  const [tokyo, london] = [
    await server.learner({ timezone: 'Asia/Tokyo' }),
    await server.learner(),
  ];
  const played = (player, question, choiceIndex) => ({
    userId: player.id,
    questionId: question.id,
    choiceIndex,
    correct: choiceIndex === question.correctIndex,
    ms: 1_200.5,
  });
  const battle = {
    battleId: randomUUID(),
    endedAt: new Date('2027-01-11T20:00:00Z'),
    attempts: [
      played(tokyo, first, first.correctIndex),
      played(london, second, null),
      played({ id: randomUUID() }, first, 0),
    ],
  };
  const record = () => server.db.transaction().execute((db) => recordBattleAttempts(db, [battle]));
  await Promise.all([record(), record()]);

  expect((await tokyo.get('/v1/me')).body).toMatchObject({
    streak: 1,
    lastStudyDate: '2027-01-12',
  });
  expect(await server.db.selectFrom('attempts').select('id').execute()).toHaveLength(2);
  expect(await server.db.selectFrom('reviewItems').selectAll().execute()).toMatchObject([
    { userId: london.id, questionId: second.id, stage: 0, dueOn: '2027-01-12' },
  ]);
  const userIds = [tokyo.id, london.id];
  const [seen] = await findSeenBits(server.db, [{ userIds, certId: CERT_ID }]);
  const met = (await bankIndex(server.context, CERT_ID)).filter((entry) => hasSeen(seen, entry));
  expect(met.map(({ id }) => id)).toEqual([first.id, second.id].sort());
});
