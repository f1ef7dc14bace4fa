import { request } from 'node:http';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { flatImage, publish, sidewaysPhoto, statusesOf, times } from '../../../test/community';
import { suiteServer } from '../../../test/testServer';
import { pruneUploads } from '../../services/community/images';
import { UPLOAD_LIMIT_BYTES } from '../../services/community/reencode';

const server = suiteServer();

const download = async (path) => Buffer.from(await (await fetch(server.url + path)).arrayBuffer());
const storedBy = ({ id }) =>
  server.db.selectFrom('images').select(['id', 'jpeg']).where('userId', '=', id).execute();

async function isRedAt(jpeg, left, top) {
  const pixel = await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return pixel[0] > 200;
}

/** A few bytes whose header promises `side` × `side` pixels. */
async function bomb(format, side, options) {
  const file = await flatImage(8, 8).toFormat(format, options).toBuffer();
  if (format === 'png') {
    for (const offset of [16, 20]) file.writeUInt32BE(side, offset);
    file.writeUInt32BE(crc32(file.subarray(12, 29)), 29);
  } else {
    const frame = file.indexOf(options?.progressive ? 'ffc2' : 'ffc0', 0, 'hex');
    for (const offset of [5, 7]) file.writeUInt16BE(side, frame + offset);
  }
  return file;
}

it('stands a sideways photo upright and drops its place and camera, also as an avatar', async () => {
  const learner = await server.learner();
  const photo = await sidewaysPhoto();
  expect(await sharp(photo).metadata()).toMatchObject({ width: 400, orientation: 6 });
  expect(photo.includes('Telltale')).toBe(true);

  const post = await publish(learner, 'My desk', photo);
  const { avatarUrl } = (await learner.put('/v1/me/avatar', photo)).body;
  const served = await Promise.all([post.imageUrl, avatarUrl].map(download));
  expect(await sharp(served[0]).metadata()).toMatchObject({ width: 300, height: 400 });
  expect(post.imageAspect).toBe(3 / 4);

  const copies = [...served, ...(await storedBy(learner)).map(({ jpeg }) => jpeg)];
  expect(copies).toHaveLength(4);
  for (const jpeg of copies) {
    const { exif, xmp, iptc, orientation } = await sharp(jpeg).metadata();
    expect(exif ?? xmp ?? iptc ?? orientation).toBeUndefined();
    expect([await isRedAt(jpeg, 290, 10), await isRedAt(jpeg, 10, 310)]).toEqual([true, false]);
  }
});

it('takes a 50-megapixel JPEG of 25 MB', async () => {
  const pixels = await flatImage(8_160, 6_144).jpeg({ optimiseCoding: false }).toBuffer();
  // Phones append depth maps and motion clips after the picture.
  const photo = Buffer.concat([pixels], 25e6);
  const post = await publish(await server.learner(), 'Big', photo);
  expect((await sharp(await download(post.imageUrl)).metadata()).width).toBe(1_600);
});

it.each([
  ['a PNG bomb', () => bomb('png', 10_000), 413],
  ['a JPEG bomb', () => bomb('jpeg', 30_000), 413],
  ['a progressive JPEG bomb', () => bomb('jpeg', 10_000, { progressive: true }), 413],
  ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 415],
  ['text', () => 'Not a photo', 415],
  ['a false start', () => Buffer.from('ffd8ffe0deadbeef', 'hex'), 415],
  ['a JPEG cut short', async () => (await sidewaysPhoto()).subarray(0, -600), 415],
  ['nothing', () => '', 415],
])('refuses %s', async (_, make, status) => {
  const learner = await server.learner();
  const [file, headers] = [await make(), { 'content-type': 'image/jpeg' }];
  const statuses = await statusesOf(
    learner.send('POST', '/v1/images', file, headers),
    learner.send('PUT', '/v1/me/avatar', file, headers),
  );
  expect(statuses).toEqual([status, status]);
  expect(await storedBy(learner)).toEqual([]);
});

it('refuses a file by its declared size, without reading it', async () => {
  const { accessToken } = await server.learner();
  const headers = {
    authorization: `Bearer ${accessToken}`,
    'content-type': 'image/jpeg',
    'content-length': UPLOAD_LIMIT_BYTES + 1,
  };
  const reply = await server.api.inject({ method: 'POST', url: '/v1/images', headers, body: 'x' });
  expect(reply.json().error.code).toBe('too_large');
});

it('refuses more from an account whose large uploads are under way, until they end', async () => {
  const [hog, other] = await times(2, () => server.learner());
  const photo = await sidewaysPhoto();
  const statusFor = async (learner) => (await learner.post('/v1/images', photo)).status;
  const headers = {
    authorization: `Bearer ${hog.accessToken}`,
    'content-type': 'image/jpeg',
    'content-length': UPLOAD_LIMIT_BYTES,
  };
  const slow = [1, 2, 3].map(() => request(`${server.url}/v1/images`, { method: 'POST', headers }));
  const refused = await new Promise((resolve) => {
    for (const upload of slow)
      upload
        .on('response', resolve)
        .on('error', () => {})
        .write('x');
  });

  expect([refused.statusCode, await statusFor(hog), await statusFor(other)]).toEqual([
    429, 429, 201,
  ]);
  for (const upload of slow) upload.destroy();
  await expect.poll(() => statusFor(hog)).toBe(201);
});

it("gives an upload to one post of its owner's, and prunes one that gets none", async () => {
  const [owner, other] = await times(2, () => server.learner());
  const upload = async () => (await owner.post('/v1/images', await sidewaysPhoto())).body.imageId;
  const [used, unused] = await times(2, upload);
  const attach = (learner) => learner.post('/v1/posts', { text: 'Mine', imageId: used });

  expect(await statusesOf(attach(other), owner.get(`/v1/images/${unused}`))).toEqual([404, 404]);
  expect((await statusesOf(attach(owner), attach(owner))).sort()).toEqual([201, 404]);

  await pruneUploads(server.context);
  expect(await storedBy(owner)).toHaveLength(2);
  await server.db.updateTable('images').set('createdAt', new Date(0)).execute();
  await pruneUploads(server.context);
  expect(await storedBy(owner)).toMatchObject([{ id: used }]);
});

it('keeps only the avatar in use, even after parallel changes', async () => {
  const learner = await server.learner();
  const photo = await flatImage(40, 20).webp().toBuffer();
  await times(5, () => learner.put('/v1/me/avatar', photo));
  const { avatarUrl } = (await learner.get('/v1/me')).body;
  expect((await storedBy(learner)).map(({ id }) => `/v1/images/${id}`)).toEqual([avatarUrl]);

  expect((await learner.delete('/v1/me/avatar')).body.avatarUrl).toBeNull();
  expect(await storedBy(learner)).toEqual([]);
});
