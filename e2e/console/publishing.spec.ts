import { fileURLToPath } from 'node:url';
import { type Topic } from '@curve-sketch/content/documents';
import { type Locator } from '@playwright/test';
import { expectAccessible } from '../support';
import { PASSWORD, setupLinkOf } from '../support/author';
import { button, entries, expect, field, goTo, openConsole, publish, published, save, submit, test } from './support';

const CLIP = fileURLToPath(new URL('../../packages/content/src/starter/clips/horner-en.mp4', import.meta.url));

async function expectToPlay(video: Locator): Promise<void> {
  await video.evaluate((element: HTMLVideoElement) => element.play());
  await expect.poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime)).toBeGreaterThan(0.5);
  expect(await video.evaluate((element: HTMLVideoElement) => element.videoWidth)).toBeGreaterThan(0);
}

test('a new author sets the password, writes a topic with a video, publishes, and it plays in the app', async ({
  page,
  backend,
}) => {
  await page.goto(setupLinkOf(backend));
  await field(page, 'New password').fill(PASSWORD);
  await field(page, 'New password again').fill(PASSWORD);
  await button(page, 'Set password').click();
  await goTo(page, 'Explanations');
  await button(page, 'New topic').click();
  await button(page, 'Save').click();
  await expect(field(page, 'Title')).toHaveAccessibleDescription('Give the topic a title.');

  await field(page, 'Title').fill('Revision for Friday');
  await field(page, 'Text').fill('<b>Look</b> at $x^3$ and $\\frac{1$.');
  await button(page, 'Graph').click();
  await page.keyboard.type('x^3 - 12x');
  await expect(field(page, 'Text')).toHaveValue(/\.\n\n```plot\nx\^3 - 12x\n```/);
  const preview = page.getByRole('region', { name: 'As students will see it' });
  await expect(preview).toContainText('<b>Look</b>');
  await expect(preview).toContainText('This formula cannot be drawn');
  await expect(preview.getByRole('img')).toHaveCount(2);

  const fileInput = page.locator('input[type=file]');
  await fileInput.setInputFiles({
    name: 'notes.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('These are notes, not a film.'),
  });
  await expect(page.getByRole('alert')).toContainText('not an MP4');
  await fileInput.setInputFiles(CLIP);
  await expect(button(page, 'Remove video')).toBeVisible();
  await expectAccessible(page);
  await save(page);

  await goTo(page, 'Publish');
  await expect(entries(page)).toHaveText([/New.*Revision for Friday/]);
  await expectAccessible(page);
  await publish(page);

  await page.goto('/explanations');
  await page.getByText('Revision for Friday').click();
  await expect(page.getByText('<b>Look</b>')).toBeVisible();
  await page.getByTestId('play-video').click();
  await expectToPlay(page.locator('video'));
});

test('an upload shows its progress and can be stopped', async ({ page, backend, context }) => {
  await openConsole(page, backend, '/topics/edit?id=symmetry-en');
  const network = await context.newCDPSession(page);
  await network.send('Network.enable');
  await network.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 5000,
  });
  await page.locator('input[type=file]').setInputFiles(CLIP);
  await expect(page.getByText(/Uploading horner-en\.mp4: [1-9]/)).toBeVisible();
  await expect(page.getByText('Not saved yet')).toBeVisible();
  await button(page, 'Stop uploading').click();
  await expect(button(page, 'Upload a video')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('the starter clips play from a new data folder', async ({ page, backend }) => {
  await openConsole(page, backend);
  const withClips = (await published<Topic[]>(page, 'explanations_v')).filter(({ videoUrl }) => videoUrl);
  expect(new Set(withClips.map(({ language }) => language))).toEqual(new Set(['de', 'en']));
  for (const { id, videoUrl } of withClips) {
    expect((await (await page.request.get(`/${videoUrl}`)).body()).length).toBeLessThan(1_000_000);
    await page.goto(`/console/#/topics/edit?id=${id}`);
    await expectToPlay(page.locator(`video[src="/${videoUrl}"]`));
  }
});

test('an earlier edition comes back as a new one', async ({ page, backend }) => {
  await openConsole(page, backend, '/settings');
  const original = await published<Topic[]>(page, 'explanations_v');
  await page.getByLabel('Your e-mail address').fill('teacher at school');
  await button(page, 'Save').click();
  await expect(page.getByText('This is not an e-mail address.')).toBeVisible();
  await page.getByLabel('Your e-mail address').fill('teacher@example.org');
  await save(page);

  await goTo(page, 'Explanations');
  const moveDown = button(page, 'Move “Finding derivatives” down');
  await moveDown.click();
  await expect(entries(page).nth(1)).toContainText('Finding derivatives');
  await expect(moveDown).toBeFocused();
  await button(page, 'Delete “Common mistakes”').click();
  await submit(page, button(page.getByRole('dialog'), 'Delete'));
  await publish(page, 'Tidied up');
  expect(await published(page, 'contact_address')).toBe('teacher@example.org');
  expect(await published(page, 'explanations_v')).toHaveLength(original.length - 1);

  await goTo(page, 'History');
  await expect(entries(page)).toHaveText([/Tidied up.*In the app/, /Starter content/]);
  await button(page, 'Bring back edition 1').click();
  await expect(page.getByRole('dialog')).toContainText('Common mistakes');
  await expectAccessible(page);
  await button(page.getByRole('dialog'), 'Bring back').click();
  await expect(entries(page).first()).toContainText('Edition 1, brought back');
  expect(await published(page, 'explanations_v')).toEqual(original);
  await goTo(page, 'Publish');
  await expect(page.getByText('Everything is published')).toBeVisible();
});

test('discarding takes the draft back to what students have', async ({ page, backend }) => {
  await openConsole(page, backend, '/topics/edit?id=symmetry-en');
  await field(page, 'Title').fill('A bad idea');
  await save(page);
  await goTo(page, 'Publish');
  await button(page, 'Discard all changes').click();
  await button(page.getByRole('dialog'), 'Discard all changes').click();
  await expect(page.getByText('Everything is published')).toBeVisible();
});
