import { screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { useDraftStore } from '../../src/store/useDraftStore';
import { fakeServer, refusal } from '../fakeServer';
import { fakeSocket } from '../fakeSocket';
import { MIKA, press, renderApp, signInAs, type } from '../renderApp';

const NOOR = { id: 'noor', displayName: 'Noor', avatarUrl: null };
const pageOf = (...items) => ({ items, nextCursor: null });

describe('the timeline', () => {
  it.each([
    ['no posts', { replies: { 'GET /v1/posts': pageOf() } }, 'No posts yet'],
    ['a failure', {}, "That didn't load"],
    ['no connection', { online: false }, /Posts and messages need a connection/],
  ])('shows %s', async (_, setup, text) => {
    await renderApp({ at: ['Tabs', { screen: 'Community' }], ...setup });
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});

describe('a new post', () => {
  const replies = { 'POST /v1/images': { imageId: 'image' }, 'POST /v1/posts': {} };
  async function post(calls) {
    await press('Post');
    await waitFor(() => expect(screen.queryByLabelText('Your post')).toBeNull());
    return calls.filter(({ route }) => route in replies).map(({ body }) => body);
  }

  it('holds 500 code points of any kind, and is text only without photo access', async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
    const { calls } = await renderApp({ at: ['NewPost'], replies });
    const lines = `${'a'.repeat(40)}\n`.repeat(10) + 'a'.repeat(90);
    for (const text of ['😀'.repeat(500), '資'.repeat(500), '👨‍👩‍👧'.repeat(100), lines]) {
      await type('Your post', `${text}a`);
      expect(screen.getByLabelText('Post')).toBeDisabled();
      await type('Your post', text);
      expect(screen.getByLabelText('Post')).toBeEnabled();
    }

    expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
    await press('Add photo');
    expect(await screen.findByText(/this post will be text only/)).toBeOnTheScreen();
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
    expect(await post(calls)).toEqual([{ text: lines, clientId: expect.any(String) }]);
  });

  it('shrinks a large photo and uploads its bytes', async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'file:///large.heic', width: 6_144, height: 8_160 }],
    });
    const { calls } = await renderApp({ at: ['NewPost'], replies });
    await type('Your post', 'My desk');
    await press('Add photo');
    await screen.findByLabelText('Remove photo');

    const [bytes, sent] = await post(calls);
    expect(ImageManipulator.manipulate().resize).toHaveBeenCalledWith({ height: 1_600 });
    expect([...new Uint8Array(bytes)]).toEqual([0xff, 0xd8, 0xff]);
    expect(sent).toMatchObject({ text: 'My desk', imageId: 'image' });
  });
});

describe('a conversation', () => {
  const numbered = (position) => ({
    id: `message ${position}`,
    conversationId: 'dm',
    position,
    senderId: NOOR.id,
    sender: NOOR,
    text: `Number ${position}`,
    createdAt: MIKA.createdAt,
    deleted: false,
  });
  const openDm = (history) =>
    renderApp({
      at: ['Conversation', { conversationId: 'dm' }],
      replies: {
        'GET /v1/conversations/dm': { id: 'dm', type: 'dm', title: 'Noor', peer: NOOR },
        'GET /v1/conversations/dm/messages': history,
      },
    });
  const expectShown = (...positions) =>
    waitFor(() =>
      expect(screen.getAllByText(/^Number/).map(({ props }) => props.children)).toEqual(
        positions.map((position) => `Number ${position}`),
      ),
    );

  it('keeps a message that overtakes the history, and fetches one that it missed', async () => {
    let release;
    let history = new Promise((resolve) => (release = resolve));
    await openDm(() => history);
    await screen.findByText('Noor');
    fakeSocket.emit('message:new', numbered(2));
    release(pageOf(numbered(1)));
    await expectShown(2, 1);

    history = pageOf(...[4, 3, 2, 1].map(numbered));
    for (const position of [2, 4]) fakeSocket.emit('message:new', numbered(position));
    await expectShown(4, 3, 2, 1);
  });

  it('keeps the text after a lost acknowledgement, and resends it under the same id', async () => {
    await openDm(pageOf());
    await type('Write a message', 'Number 1');
    fakeSocket.emitWithAck
      .mockClear()
      .mockRejectedValueOnce(new Error('Timed out'))
      .mockResolvedValueOnce({ ok: true, message: numbered(1) });
    await press('Send');
    await screen.findByText(/Can't reach Certspar/);
    await press('Send');

    await expectShown(1);
    const [first, second] = fakeSocket.emitWithAck.mock.calls;
    expect(first[1].clientId).toBeDefined();
    expect(second).toEqual(first);
    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
  });
});

it('takes a name of 2 to 20 code points', async () => {
  const { calls } = await renderApp({ at: ['EditProfile'] });
  for (const [length, outcome] of [
    [1, /at least 2/],
    [21, /at most 20/],
    [20, /Can't reach/],
  ]) {
    await type('Name', '𠮷'.repeat(length));
    await press('Save');
    await screen.findByText(outcome);
  }
  const saves = calls.filter(({ route }) => route === 'PATCH /v1/me');
  expect(saves).toMatchObject([{ body: { displayName: '𠮷'.repeat(20) } }]);
});

it('keeps a draft through an expired session, but not for another account', async () => {
  useDraftStore.setState({ ownerId: MIKA.id, drafts: { here: { text: 'Private' } } });
  const no = refusal(401, 'unauthorized');
  await renderApp({ replies: { 'GET /v1/me': no, 'POST /v1/auth/refresh': no } });
  await screen.findByText(/Please sign in again/);
  fakeServer({});
  await signInAs(MIKA);
  expect(useDraftStore.getState().drafts.here.text).toBe('Private');

  await signInAs({ ...MIKA, ...NOOR });
  expect(useDraftStore.getState().drafts).toEqual({});
});
