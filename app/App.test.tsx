import { configure, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { tap } from '../test/phone/tap';
import {
  answerCameraRequest,
  dragSheet,
  followLink,
  mapPage,
  pressAndroidBack,
  strayText,
} from '../test/phone/system';
import { createPhone } from '../test/phone/phone';
import * as sample from '../test/standins/sampleCongress';
import { startSampleServer } from '../test/standins/sampleServer';
import { connect, meet, visit } from '../test/standins/visitor';

const { lecture, clashingLecture, workshop, firm } = sample;

const see = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
const find = (role, name, state?) => screen.findByRole(role, { name, ...state });
const press = async (name, role = 'button') => tap((await screen.findAllByRole(role, { name })).at(-1));
const type = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text);
const serverHas = (person, path, expected) =>
  waitFor(async () => expect(await person.read(path)).toMatchObject(expected));

let server, phone, ada, ben, rep, complaints;

configure({ asyncUtilTimeout: 3000 });
jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });

beforeEach(async () => {
  complaints = [];
  for (const level of ['warn', 'error'])
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words));
  server = startSampleServer();
  phone = createPhone(server);
  [ada, ben, rep] = await Promise.all([sample.ada, sample.ben, sample.rep].map((one) => visit(server, one)));
});

// A screen that falls into its error boundary reports a crash.
afterEach(async () => {
  await phone.quit();
  expect([...phone.crashes, ...complaints]).toEqual([]);
});

async function openAt(path) {
  await followLink(path);
  await phone.start(ada.signedIn);
}

async function signIn({ email }) {
  await type('Email', email);
  await press('Send code');
  await type('6-digit code', server.codeSentTo(email));
}

test('a first sign-in leads through the profile to Home, which then opens offline too', async () => {
  await phone.start();
  await type('Email', 'nobody@example.org');
  await press('Send code');
  await see('Not registered');

  await signIn(sample.newcomer);
  await find('heading', 'Profile setup');
  await press(/^Role/);
  await press('Nurse', 'radio');
  await press('Evacuation', 'checkbox');
  await press('Save and continue');
  await find('tab', 'Home', { selected: true });
  await serverHas(await visit(server, sample.newcomer), '/me', { role: 'nurse', profileComplete: true });

  await phone.quit();
  await phone.setOnline(false);
  await phone.start();
  await see('Offline — showing saved data');
  await press('Agenda', 'tab');
  await see(lecture.title);
});

test('a link that arrives before sign-in opens after it, and only once', async () => {
  await phone.start();
  await followLink(`sessions/${lecture.id}`);
  await signIn(sample.ada);
  await find('heading', lecture.title);
  await press('Back');
  await find('heading', 'Agenda');

  await followLink('settings');
  await press(/^Sign out/);
  await press('Sign out');
  await signIn(sample.ben);
  await find('tab', 'Home', { selected: true });
});

test('a link to a session opens over the one in view, and only once', async () => {
  await openAt(`sessions/${lecture.id}`);
  await find('heading', lecture.title);
  await followLink(`sessions/${workshop.id}`);
  await find('heading', workshop.title);
  await followLink(`sessions/${workshop.id}`);
  await press('Back');
  await find('heading', lecture.title);
  await press('Back');
  await find('heading', 'Agenda');
});

test('Home suggests sessions in the delegate’s tracks, and one that is starred there stays in view', async () => {
  await openAt('');
  await press(`Star ${lecture.title}`, 'checkbox');
  await serverHas(ada, '/agenda', [{ sessionId: lecture.id }]);
  await find('checkbox', `Star ${lecture.title}`, { checked: true });
  expect(screen.queryByText(clashingLecture.title)).toBeNull();
});

test('My profile shows the private details, and its switch hides the profile from others', async () => {
  await openAt('my-profile');
  await see(sample.ada.email);
  await press(/^Discoverable/, 'switch');
  await serverHas(ada, '/me', { name: sample.ada.name, discoverable: false });
});

test('a star that clashes names the other session, and both stay starred', async () => {
  await openAt('agenda');
  await press(`Star ${lecture.title}`, 'checkbox');
  await press(`Star ${clashingLecture.title}`, 'checkbox');
  await see(/clashes with/);
  await see(/Whole blood, 10:00/);
  await find('checkbox', `Star ${clashingLecture.title}`, { checked: true });
  await serverHas(ada, '/agenda', [{ sessionId: lecture.id }, { sessionId: clashingLecture.id }]);
});

test('a sheet springs back from a short drag, and closes at a long one', async () => {
  await openAt('agenda');
  await press('Track');
  await press(/Evacuation/, 'checkbox');
  await dragSheet(20);
  await find('button', 'Done');
  await dragSheet(200);
  expect(screen.queryByText('Done')).toBeNull();
  await see(clashingLecture.title);
  expect(screen.queryByText(lecture.title)).toBeNull();
});

test('every tab opens, and every screen of a delegate’s opens from its link', async () => {
  const threadId = await connect(ada, ben);
  const meeting = await meet(ada, ben, '14:00');
  for (const { id } of [lecture, clashingLecture]) await ada.send('PUT', `/agenda/${id}`);
  answerCameraRequest(true);
  const tabs = {
    Home: /Day 1 of 2/,
    Agenda: workshop.title,
    Network: 'No matches yet',
    Badge: /D-20417/,
    Map: 'Ground floor',
    More: 'Settings',
  };
  const links = {
    [`sessions/${lecture.id}`]: lecture.title,
    'speakers/Ines%20Valcourt': lecture.title,
    'agenda/clashes': clashingLecture.title,
    [`agenda/free/${workshop.start}/${workshop.end}`]: workshop.title,
    notes: 'My notes',
    inbox: 'Inbox',
    people: sample.ben.name,
    [`people/${ben.id}`]: 'Why you match',
    [`people/${ben.id}/report`]: 'Report to the organisers',
    [`chats/${threadId}`]: sample.ben.name,
    'meetings/new': 'Send request',
    [`meetings/${meeting.id}`]: /Café/,
    'hidden-and-blocked': 'Hidden and blocked people',
    profile: 'Discoverable',
    settings: 'Sign out',
    'saved-data': 'Waiting to be sent',
    help: 'Help',
    privacy: 'Privacy notice',
    terms: 'Terms of use',
    exhibitors: firm.name,
    [`exhibitors/${firm.id}`]: firm.description,
    [`stand?code=C12&hall=${firm.hallId}`]: firm.name,
    'my-booth': 'My booth',
    cme: 'By day',
    'check-in': 'Point the camera at the QR code on the door',
  };

  await openAt('');
  for (const [tab, text] of Object.entries(tabs)) {
    await press(tab, 'tab');
    await see(text);
  }
  for (const [path, text] of Object.entries(links)) {
    await followLink(path);
    await see(text);
    expect(strayText()).toEqual([]);
    await press('Back');
  }
});

test('a message written offline waits, then is sent, delivered and read', async () => {
  const threadId = await connect(ada, ben);
  await openAt(`chats/${threadId}`);
  await type('Message', 'I may be late.');
  await phone.setOnline(false);
  await press('Send');
  await see(/Waiting to send/);

  await phone.setOnline(true);
  await see(/· Sent/);
  await serverHas(ben, `/threads/${threadId}/messages`, [{ body: 'I may be late.' }]);
  await see(/· Delivered/);
  void ben.send('PUT', `/threads/${threadId}/read`, { position: 1 });
  await see(/· Read/);

  void ben.listen().then(({ say }) => say(threadId, 'No hurry'));
  await see('No hurry');
  await serverHas(ada, '/threads', [{ unreadCount: 0 }]);
  expect(screen.queryByText(/^New message from/)).toBeNull();

  await press('Back');
  void ben.listen().then(({ say }) => say(threadId, 'Slides: https://example.org/talk.'));
  await see(`New message from ${sample.ben.name}`);
  await press('View');
  await press(/^Slides/);
  await find('button', 'Open https://example.org/talk');
});

test('a cancelled meeting can be suggested again, at the same place', async () => {
  await connect(ada, ben);
  const { id, place } = await meet(ben, ada, '14:00');
  await ben.send('PATCH', `/meetings/${id}`, { status: 'cancelled' });
  await openAt(`meetings/${id}`);
  await press('Suggest another time');
  await find('button', new RegExp(`^Invitee: ${sample.ben.name}`));
  expect(await screen.findByLabelText('Place')).toHaveDisplayValue(place);
});

test('a meeting is refused while the invitee is busy, and its form is kept for another time', async () => {
  await meet(ben, rep, '14:00');
  await openAt(`exhibitors/${firm.id}`);
  await press('Request meeting');
  await type(/^Note/, 'About the trial');
  async function requestAt(clock) {
    await press(/^Start time/);
    await type('Search', clock);
    await press(clock, 'radio');
    await press('Send request');
  }

  await requestAt('14:15');
  await see('Invitee busy at that time');
  await requestAt('14:30');
  await serverHas(ada, '/meetings', [{ status: 'requested', note: 'About the trial' }]);
  await find('tab', 'Meetings', { selected: true });
});

test('with the camera refused, a typed door code earns the workshop’s hours', async () => {
  answerCameraRequest(false);
  await openAt(`sessions/${workshop.id}`);
  await press('Check in');
  await see(/no access to a camera/);
  await type('6-character code', sample.DOOR_CODE.toLowerCase());
  await find('heading', 'Attendance confirmed');
  await press('Done');
  await followLink('cme');
  await see(/1\.5 hours/);
});

test('the map’s WebView is sent the booth to show, and its taps open places', async () => {
  const heard = (wanted) => mapPage.heard().filter(({ type }) => type === wanted);
  await openAt(`exhibitors/${firm.id}`);
  await press('Show booth');
  await mapPage.says({ type: 'ready' });
  await waitFor(() =>
    expect([heard('show'), heard('model')]).toMatchObject([
      [{ scene: { level: 0, pin: { text: firm.name } } }],
      [{ level: 0 }],
    ]),
  );
  const { places } = heard('show')[0].scene.venue;

  await press('Level 2', 'radio');
  expect(mapPage.heard().at(-1)).toMatchObject({ type: 'change', changes: { level: 2 } });
  expect(heard('model').map(({ level }) => level)).toEqual([0, 2]);
  await mapPage.says({ type: 'placeTapped', placeId: places.find(({ name }) => name === 'Auditorium').id });
  await see(lecture.title);
});

test('leaving a changed form asks first, by Android’s Back button too', async () => {
  await openAt('profile');
  await type(/^Organisation/, 'Field Hospital South');
  await (Platform.OS === 'android' ? pressAndroidBack() : press('Back'));
  await press('Discard');
  await find('heading', 'More');
  await serverHas(ada, '/me', { organisation: sample.ada.organisation });
});

test('the code step leads back to the email, by Android’s Back button too', async () => {
  await phone.start();
  await type('Email', sample.ada.email);
  await press('Send code');
  await screen.findByLabelText('6-digit code');
  await (Platform.OS === 'android' ? pressAndroidBack() : press(/email/i));
  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(sample.ada.email);
});

test('an error outside any screen is reported, and Retry brings the app back', async () => {
  const fault = new Error('No notification service');
  jest.spyOn(phone.services.push, 'onReceive').mockImplementationOnce(() => {
    throw fault;
  });
  await openAt('');
  await press('Retry');
  await find('tab', 'Home', { selected: true });
  expect(phone.crashes.splice(0)).toEqual([fault]);
  complaints = [];
});

test('the app turns French, and tells the server', async () => {
  await openAt('settings');
  await press(/^Language/);
  await press('Français', 'radio');
  await find('tab', 'Accueil');
  await serverHas(ada, '/me', { language: 'fr' });
});

test('signing out ends the token, and leaves nothing of the account on the phone', async () => {
  await openAt('settings');
  await press(/^Sign out/);
  await press('Sign out');
  await find('button', 'Send code');
  await serverHas(ada, '/me', { code: 'unauthorized' });
  expect(await phone.services.tokenVault.read()).toBeNull();
  expect([...phone.files.keys()]).toEqual([]);
  expect([...phone.records].join()).not.toContain(ada.id);
});
