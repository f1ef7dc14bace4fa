import { parseJson } from '../../common/parseJson';

const STRING_OR_BRACE = /"(?:[^"\\\n]|\\.)*"|[{}]/g;
/** Far more than is ever asked for, and few enough to store in one statement. */
const MOST_OBJECTS = 2_000;

/**
 * Every whole JSON object in a reply that has the given field. What surrounds them does not matter:
 * chatter, a code fence, a wrapper or none, a broken neighbour, or an end that never came.
 */
export function findObjects(reply: string, field: string): object[] {
  const text = reply.slice(reply.indexOf('{'));
  const starts: number[] = [];
  const found: object[] = [];
  for (const { 0: token, index } of text.matchAll(STRING_OR_BRACE)) {
    if (token === '{') starts.push(index);
    if (token !== '}' || starts.length === 0) continue;
    const object = parseJson(text.slice(starts.pop(), index + 1));
    if (object instanceof Object && field in object) found.push(object);
  }
  return found.slice(0, MOST_OBJECTS);
}
