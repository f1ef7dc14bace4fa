import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { phoneParts } from '../../src/config/phoneParts';
import { memoryTokenStore, refusal } from '../fakeServer';
import { launchApp, MIKA, press, renderApp } from '../renderApp';

const NEWCOMER = { ...MIKA, targetCertId: null, targetCertName: null };
const CCNA = {
  id: 'cisco-ccna',
  name: 'CCNA',
  issuer: 'Cisco',
  code: '200-301',
  syllabusVersion: 'v1.1',
};
const catalog = (...items) => ({ 'GET /v1/certifications': { items, nextCursor: null } });

it('says so when it was built without the address of a server', async () => {
  launchApp({ tokenStore: memoryTokenStore(), parts: { apiUrl: phoneParts.apiUrl } });
  expect(await screen.findByText(/Set EXPO_PUBLIC_API_URL/)).toBeOnTheScreen();
});

describe('Welcome', () => {
  it.each([
    ['results', { replies: catalog(CCNA) }, 'Cisco · 200-301 · v1.1'],
    ['no match', { replies: catalog() }, 'No certification matches'],
    ['a failure', {}, "That didn't load"],
    ['no connection', { online: false }, 'Needs connection.'],
  ])('shows %s', async (_, setup, text) => {
    await renderApp({ user: null, ...setup });
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});

describe('Sign in', () => {
  it('names a bad address, then an unreachable server, and keeps what was typed', async () => {
    await renderApp({ user: null, at: ['SignIn'] });
    await press('Send code');
    expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('E-mail'), 'mika@example.com');
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await press('Send code');
    expect(await screen.findByText(/Can't reach Certspar/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('mika@example.com');
    expect(dismiss).toHaveBeenCalled();
  });

  it('counts the time spent in the mail app towards a new code', async () => {
    await renderApp({ user: null, at: ['SignInCode', { email: MIKA.email }] });
    await screen.findByText(/Send again in/);
    const realNow = performance.now.bind(performance);
    performance.now = () => realNow() + 60_000;
    const offer = await screen.findByText('Send again').finally(() => (performance.now = realNow));
    expect(offer).toBeEnabled();
  });

  it('opens by itself when the session cannot be renewed', async () => {
    const no = refusal(401, 'unauthorized');
    await renderApp({ replies: { 'GET /v1/me': no, 'POST /v1/auth/refresh': no } });
    expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
  });
});

describe('Onboarding', () => {
  async function pickExamDate(date) {
    await press(/^Exam date/);
    if (Platform.OS === 'android') {
      return act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
    }
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
    await press('Done');
  }

  it('opens the picker no earlier than today', async () => {
    await renderApp({ user: { ...NEWCOMER, examDate: '2020-01-01' } });
    await press(/^Exam date/);
    const { value, minimumDate } =
      DateTimePickerAndroid.open.mock.lastCall?.[0] ??
      screen.UNSAFE_getByType('DateTimePicker').props;
    expect(value).toEqual(minimumDate);
  });

  it('needs a certification and refuses a past exam date', async () => {
    const { calls } = await renderApp({
      user: NEWCOMER,
      replies: { ...catalog(CCNA), 'PATCH /v1/me': MIKA },
    });
    await pickExamDate(new Date(2020, 0, 1));
    await press('Start studying');
    expect(await screen.findByText(/Choose the exam that you/)).toBeOnTheScreen();
    expect(screen.getByText('Choose today or a later day.')).toBeOnTheScreen();

    await press(/^Target certification/);
    await press(/CCNA/);
    await pickExamDate(new Date(2099, 2, 9));
    await press('Start studying');
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    expect(calls.find(({ route }) => route === 'PATCH /v1/me').body).toEqual({
      displayName: 'Mika',
      targetCertId: 'cisco-ccna',
      examDate: '2099-03-09',
      reminderTime: '19:00',
    });
  });
});
