import { CERT_ID as certId } from '../learners';
import { PHOTO, VETERAN } from './veteran';

const guest = (status, call = {}) => ({ access: 'guest', status, ...call });
const learner = (status, call = {}) => ({ access: 'learner', status, ...call });
const operator = (call = {}) => ({ access: 'operator', status: 403, ...call });

const NONE = { items: [] };

/**
 * Who may call each route, with a well-formed call on what the veteran owns. `status` and `reply`
 * are what a stranger, signed in, must get for it. `id` fills the path's parameter.
 */
export function routeRules(owned) {
  const { userId, set, question, attempts, marks, post, comment, dm, message, upload } = owned;
  const exam = { id: certId };
  const email = `${crypto.randomUUID()}@certspar.test`;
  const stale = { body: { refreshToken: 'stale' } };
  const file = { body: Buffer.from(`id,name\n${certId},Renamed`), type: 'text/csv' };
  const on = ({ id }, more = {}) => ({ id, ...more });
  return {
    'GET /health': guest(200),
    'GET /openapi.json': guest(200),

    'POST /v1/auth/codes': guest(204, { body: { email } }),
    'POST /v1/auth/sessions': guest(400, { body: { email: VETERAN.email, code: '000000' } }),
    'GET /v1/auth/providers': guest(200),
    'POST /v1/auth/social': guest(404, { body: { providerId: 'a', idToken: 'b', nonce: userId } }),
    'POST /v1/auth/refresh': guest(401, stale),
    'POST /v1/auth/sign-out': guest(204, stale),
    'GET /v1/me': learner(200),
    'PATCH /v1/me': learner(200, { body: { displayName: 'Stranger' } }),
    'DELETE /v1/me': learner(204),
    'PUT /v1/me/avatar': learner(200, { body: PHOTO }),
    'DELETE /v1/me/avatar': learner(200),
    'GET /v1/membership': learner(200, { reply: { plan: 'free' } }),
    'POST /v1/membership/receipts': learner(403, { body: { receipt: userId } }),
    'DELETE /v1/membership/renewal': learner(404),

    'GET /v1/certifications': guest(200),
    'GET /v1/certifications/{id}': guest(200, exam),
    'GET /v1/certifications/{id}/bank': guest(200, exam),
    'GET /v1/certifications/{id}/glossary': guest(200, exam),
    'POST /v1/trials': guest(200, { body: { certId } }),

    'POST /v1/practice-sessions': learner(200, {
      body: { certId, mode: 'practice', id: set.id },
      reply: { answers: [] },
    }),
    'POST /v1/offline-packs': learner(200, { body: { certId }, reply: { reviews: [] } }),
    'POST /v1/attempts': learner(200, { body: { attempts } }),
    'GET /v1/attempts': learner(200, { reply: NONE }),
    'GET /v1/attempts/totals': learner(200, { reply: NONE }),
    'GET /v1/home': learner(200, { reply: { attemptCount: 0 } }),
    'GET /v1/usage': learner(200, { reply: { practiceQuestions: 0 } }),
    'GET /v1/review': learner(200, { reply: NONE }),
    'GET /v1/questions/{id}': learner(404, on(question)),
    'PUT /v1/questions/{id}/vote': learner(403, on(question, { body: { value: 'bad' } })),
    'GET /v1/questions/{id}/thread': learner(403, on(question)),
    'POST /v1/questions/{id}/thread': learner(403, on(question, { body: { text: 'Why?' } })),
    'GET /v1/certifications/{id}/diagnosis': learner(200, on(exam, { reply: { diagnosis: null } })),
    'GET /v1/certifications/{id}/flashcards': learner(200, on(exam, { reply: NONE })),
    'POST /v1/flashcard-marks': learner(200, { body: { marks } }),

    'GET /v1/battles': learner(200, { reply: NONE }),
    'GET /v1/battles/{id}': learner(404, { id: owned.battleId }),
    'POST /v1/challenges': learner(200, { body: { certId } }),
    'GET /v1/challenges/{code}': learner(200, { id: owned.challenge.code }),
    'GET /v1/certifications/{id}/rankings': learner(200, on(exam, { reply: { me: null } })),

    'GET /v1/posts': learner(200),
    'POST /v1/posts': learner(404, { body: { text: 'Not my photo', ...upload } }),
    'GET /v1/posts/{id}': learner(200, on(post)),
    'DELETE /v1/posts/{id}': learner(403, on(post)),
    'PUT /v1/posts/{id}/like': learner(200, on(post)),
    'DELETE /v1/posts/{id}/like': learner(200, { id: comment.postId, reply: { likes: 1 } }),
    'GET /v1/posts/{id}/comments': learner(200, on(post)),
    'POST /v1/posts/{id}/comments': learner(201, on(post, { body: { text: 'Hello' } })),
    'DELETE /v1/comments/{id}': learner(403, on(comment)),
    'POST /v1/images': learner(201, { body: PHOTO }),
    'GET /v1/images/{id}': guest(404, { id: upload.imageId }),
    'GET /v1/conversations': learner(200, { reply: { items: [{ type: 'group' }] } }),
    'POST /v1/conversations': learner(200, { body: { userId }, reply: { lastMessage: null } }),
    'GET /v1/conversations/unread': learner(200),
    'GET /v1/conversations/{id}': learner(404, on(dm)),
    'GET /v1/conversations/{id}/messages': learner(404, on(dm)),
    'PUT /v1/conversations/{id}/read': learner(404, on(dm, { body: { position: 1 } })),
    'DELETE /v1/messages/{id}': learner(404, on(message)),
    'POST /v1/reports': learner(404, {
      body: { targetType: 'message', targetId: message.id, reason: 'spam' },
    }),
    'GET /v1/blocks': learner(200, { reply: NONE }),
    'PUT /v1/blocks/{id}': learner(204, { id: userId }),
    'DELETE /v1/blocks/{id}': learner(204, { id: userId }),

    'GET /v1/operator/certifications': operator(),
    'POST /v1/operator/certifications': operator({
      body: { id: 'tea', name: 'Tea', issuer: 'Guild', sections: [{ name: 'Leaves' }] },
    }),
    'GET /v1/operator/certifications/{id}': operator(exam),
    'PATCH /v1/operator/certifications/{id}': operator(on(exam, { body: { name: 'Renamed' } })),
    'GET /v1/operator/catalog': operator(),
    'POST /v1/operator/catalog': operator(file),
    'POST /v1/operator/certifications/{id}/generation': operator(on(exam, { body: { count: 1 } })),
    'GET /v1/operator/certifications/{id}/generation': operator(exam),
    'GET /v1/operator/generation': operator(),
    'GET /v1/operator/suspect-keys': operator(),
    'GET /v1/operator/removed-questions': operator(),
    'GET /v1/operator/questions/{id}': operator(on(question)),
    'PATCH /v1/operator/questions/{id}': operator(on(question, { body: { status: 'removed' } })),
    'GET /v1/operator/reports': operator(),
    'POST /v1/operator/reports/{id}/restore': operator(on(post)),
    'POST /v1/operator/reports/{id}/remove': operator({ id: comment.postId }),
    'GET /v1/operator/roles': operator(),
    'PUT /v1/operator/roles': operator({ body: { email: VETERAN.email, role: 'operator' } }),
    'GET /v1/operator/jobs/failed': operator(),
    'POST /v1/operator/jobs/{id}/retry': operator({ id: 1 }),
    'POST /v1/operator/jobs/weekly': operator(),
  };
}

/** The same for each socket event. `refusal` is the code that a stranger must get, if any. */
export function eventRules({ userId, battleId, challenge, question, dm }) {
  const inBattle = { body: { battleId }, refusal: 'not_found' };
  return {
    'queue:join': { body: { certId, ranked: true } },
    'queue:cancel': { body: {} },
    'challenge:join': { body: { code: challenge.code } },
    'invitation:accept': { body: { fromId: userId }, refusal: 'rival_gone' },
    'invitation:decline': { body: { fromId: userId } },
    'battle:answer': { ...inBattle, body: { battleId, questionId: question.id, choiceIndex: 0 } },
    'battle:leave': inBattle,
    'battle:rematch': inBattle,
    'battle:resume': { body: {} },
    'message:send': { body: { conversationId: dm.id, text: 'Hello' }, refusal: 'not_found' },
  };
}

/** Each route's part of /openapi.json, under a name such as `GET /v1/me`. */
export async function documentedRoutes(server) {
  const { paths } = (await server.guest.get('/openapi.json')).body;
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, route]) => [`${method.toUpperCase()} ${path}`, route]),
    ),
  );
}

export function callRoute(caller, name, { id = '', query = {}, body, type }) {
  const [method, pattern] = name.split(' ');
  const path = pattern.replace(/{\w+}/, () => encodeURIComponent(String(id).toWellFormed()));
  return caller.send(
    method,
    `${path}?${new URLSearchParams(query)}`,
    body,
    type && { 'content-type': type },
  );
}
