import {disconnectNetwork, reconnectNetwork} from './support/appActions';
import {clickButton} from './support/conversationActions';
import {expect as baseExpect, test} from './support/fixtures';
import {
  getFakeMicrophoneOptions,
  getTranscript,
  openCommandDm,
  setSpeech,
  startVoice,
} from './support/voiceActions';

// An answer waits for the recognizer to start and for speech that plays in real time.
const expect = baseExpect.configure({timeout: 70_000});
test.slow();

// A busy machine can drop audio, so each sentence repeats until the test has seen its result.
test.use(getFakeMicrophoneOptions({isLooping: true}));

test.beforeEach(async ({org}) => {
  await org.createLoad({reference: 'DR-1004', status: 'stuck', stuckReason: 'Customs hold'});
  setSpeech("what's stuck");
});

test('acceptance check 11: voice shows the spoken text and saves it after Mute and End', async ({
  org,
  openApp,
  connectUser,
}) => {
  const page = await openApp(org.dispatcher);
  await openCommandDm(page, await connectUser(org.dispatcher));
  await startVoice(page);
  await expect(getTranscript(page)).toContainText(/What's stuck\?.*DR\u20111004/s);

  await clickButton(page, 'Mute');
  await expect(page.getByText(/^Muted/)).toBeVisible();
  await clickButton(page, 'End');

  await expect(
    page.getByText(/^Voice transcript.*You: What's stuck\?.*Command: .*DR\u20111004/s).last(),
  ).toBeVisible();
});

test('acceptance check 12: voice without permission explains why and starts no session', async ({
  org,
  openApp,
  connectUser,
}) => {
  const otherDevice = await connectUser(org.dispatcher);
  const page = await openApp(org.dispatcher);
  await page.evaluate(() => sessionStorage.setItem('permission:microphone', 'denied'));

  await startVoice(page);

  await expect(page.getByText(/needs permission to use the microphone/)).toBeVisible();
  expect(otherDevice.listEvents('voice:state')).toEqual([]);
});

test('a spoken write runs after a tap on Approve', async ({org, openApp, connectUser}) => {
  setSpeech('tell Luis to call me');
  const driver = await connectUser(org.driver);
  const page = await openApp(org.dispatcher);
  await startVoice(page);

  await page.getByRole('button', {name: 'Approve'}).last().click();

  expect((await driver.waitForEvent('message:new')).body).toMatch(/call me/i);
});

test('a session resumes after a short drop', async ({org, openApp, connectUser}) => {
  const otherDevice = await connectUser(org.dispatcher);
  const page = await openApp(org.dispatcher);
  await startVoice(page);
  await expect(page.getByText(/^Live/)).toBeVisible();

  await disconnectNetwork(page);
  await expect(page.getByText(/^Reconnecting/)).toBeVisible();
  await reconnectNetwork(page);

  await expect(page.getByText(/^Live/)).toBeVisible();
  expect(new Set(otherDevice.listEvents('voice:state').map(({id}) => id)).size).toBe(1);
});

test('a session whose app never returns fails and saves its transcript', async ({
  org,
  openApp,
  connectUser,
}) => {
  const otherDevice = await connectUser(org.dispatcher);
  const page = await openApp(org.dispatcher);
  await startVoice(page);
  await expect(getTranscript(page)).toContainText("What's stuck?");

  await disconnectNetwork(page);

  await expect(page.getByText(/lost its connection/)).toBeVisible();
  await otherDevice.waitForEvent('voice:state', ({state}) => state === 'failed');
  expect(otherDevice.listEvents('message:new').at(-1)?.body).toContain("You: What's stuck?");
});
