import {disconnectNetwork} from '../support/appActions';
import {clickButton} from '../support/conversationActions';
import {captureScene, expect, test} from '../support/sceneFixtures';
import {
  getFakeMicrophoneOptions,
  getTranscript,
  setSpeech,
  startVoice,
} from '../support/voiceActions';

test.use(getFakeMicrophoneOptions({isLooping: false}));
// Routing every audio frame through Playwright delays the socket until it times out.
test.use({preparePage: ({}, provide) => provide(async () => {})});

// Voice posts messages, so these scenes leave the shared demo data alone.
test.beforeEach(async ({org}) => {
  await org.createLoad({status: 'stuck', stuckReason: 'Customs hold'});
  await org.createLoad({id: 'L2', reference: 'DR-1023', container: 'CMAU5044710'});
});

test('voice connecting', async ({org, openApp}) => {
  setSpeech("what's stuck");
  const page = await openApp(org.dispatcher);
  // Without these frames the app never learns that its session is live.
  await page.routeWebSocket(/socket\.io/, pageSocket => {
    pageSocket.connectToServer().onMessage(frame => {
      if (!/"voice:(state|transcript)"/.test(String(frame))) {
        pageSocket.send(frame);
      }
    });
  });
  await page.reload();
  await startVoice(page);
  await expect(page.getByText('Connecting…')).toBeVisible();
  await captureScene(page, 'voice-connecting');
});

test('voice live', async ({org, openApp}) => {
  setSpeech("what's stuck", 'where is load ten twenty three');
  await org.updateLoad('L2', {driverId: org.driver.id});
  const page = await openApp(org.dispatcher);
  await startVoice(page);
  await expect(getTranscript(page)).toContainText('Where');
  await captureScene(page, 'voice-live');
});

test('voice muted with an approval, then failed', async ({org, openApp}) => {
  setSpeech('tell Luis to call me');
  const page = await openApp(org.dispatcher);
  await startVoice(page);
  await expect(page.getByRole('button', {name: 'Approve'})).toBeVisible();
  await clickButton(page, 'Mute');
  await captureScene(page, 'voice-muted');

  await disconnectNetwork(page);
  await expect(page.getByText(/lost its connection/)).toBeVisible();
  await captureScene(page, 'voice-failed');

  await clickButton(page, 'Try again');
  await captureScene(page, 'voice-offline');
});

test('voice ended', async ({org, openApp}) => {
  setSpeech("what's stuck");
  const page = await openApp(org.dispatcher);
  await startVoice(page);
  await expect(getTranscript(page)).toContainText('DR\u20111001');
  await startVoice(await openApp(org.dispatcher));
  await expect(page.getByText(/another device/)).toBeVisible();
  await captureScene(page, 'voice-ended');
});

test('voice without permission', async ({org, openApp}) => {
  const page = await openApp(org.dispatcher);
  await page.evaluate(() => sessionStorage.setItem('permission:microphone', 'blocked'));
  await startVoice(page);
  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await captureScene(page, 'voice-permission');
});
