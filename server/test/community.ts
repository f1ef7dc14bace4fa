import sharp from 'sharp';

export const flatImage = (width, height, background = 'blue') =>
  sharp({ create: { width, height, channels: 3, background } });

/**
 * A 400 × 300 JPEG as a phone held upright saves it: on its side, with orientation 6, a place and
 * a camera's name. Its left half is red, which is its top once it is upright.
 */
export async function sidewaysPhoto() {
  const redHalf = await flatImage(200, 300, 'red').png().toBuffer();
  return flatImage(400, 300)
    .composite([{ input: redHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Make: 'Telltale', Model: 'Telltale 9' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 39/1 29/1' },
    })
    .jpeg()
    .toBuffer();
}

export async function publish(learner, text = 'Hello', photo = undefined) {
  const uploaded = photo && (await learner.post('/v1/images', photo)).body;
  return (await learner.post('/v1/posts', { text, ...uploaded })).body;
}

export const commentOn = async (learner, post, text = 'Nice') =>
  (await learner.post(`/v1/posts/${post.id}/comments`, { text })).body;

export const report = (learner, targetType, { id }, reason = 'spam') =>
  learner.post('/v1/reports', { targetType, targetId: id, reason });

export const groupOf = async (learner) => (await learner.get('/v1/conversations')).body.items[0];

export const dmWith = async (learner, userId) =>
  (await learner.post('/v1/conversations', { userId })).body;

/** Sends a message and returns its acknowledgement. */
export const say = (socket, conversation, text, fields = {}) =>
  socket.emitWithAck('message:send', { conversationId: conversation.id, text, ...fields });

/** Every item of a paged list. */
export async function readAll(learner, path) {
  const items = [];
  for (let query = ''; ;) {
    const { body } = await learner.get(path + query);
    items.push(...body.items);
    if (!body.nextCursor) return items;
    query = `?cursor=${body.nextCursor}`;
  }
}

export const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

export const statusesOf = async (...calls) =>
  (await Promise.all(calls)).map(({ status }) => status);
