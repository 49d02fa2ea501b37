// Films the starter topics' examples from the app's own steps. Needs ffmpeg and Chromium: `npm run clips`.
import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Topic } from '@curve-sketch/content/documents';
import { analyse, METHODS } from '@curve-sketch/core/analysis';
import { parseTerm } from '@curve-sketch/core/input';
import { CARDS, defaultSchoolOptions, stepsFor } from '@curve-sketch/core/steps';
import { usualLocale } from '@curve-sketch/language/catalogue';
import { parseMarkdown } from '@curve-sketch/typeset/markdown';
import { chromium, type Page } from '@playwright/test';
import { findChromium } from '../../e2e/support/chromium';
import { starterTopics } from '../../packages/content/src/starter/topics';
import { root } from '../build/paths';
import { FRAME, type Lesson, type Slide, slidesOf } from './slides';

const CLIPS = join(root, 'packages/content/src/starter/clips');

/** H.264 Baseline in MP4 plays on iOS, Android and in Chromium. With its index first, it starts while it loads. */
const ENCODING =
  '-vf fps=10,format=yuv420p -c:v libx264 -profile:v baseline -level 3.1 -tune stillimage -crf 27 -g 100 -movflags +faststart';

/** The clip works through the function that the topic plots. */
function lessonOf({ id, title, textMarkdown, language, explains }: Topic): Lesson {
  const [term = ''] = parseMarkdown(textMarkdown).flatMap((block) => (block.kind === 'plot' ? [block.term] : []));
  const parsed = parseTerm(term);
  if (!parsed.ok) throw new Error(`The topic ${id} plots no cubic to film.`);
  const analysis = analyse(parsed.value.cubic);
  const method = METHODS.find((each) => each === explains);
  const card = CARDS.find((each) => each === explains) ?? 'zeros';
  const steps = stepsFor(card, analysis, { ...defaultSchoolOptions(language), method });
  return { title, analysis, steps, locale: usualLocale(language) };
}

async function film(page: Page, slides: readonly Slide[], file: string): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'curve-sketch-clip-'));
  try {
    for (const [index, { html }] of slides.entries()) {
      await page.setContent(html);
      const overflows = await page.locator('main').evaluate((main) => main.scrollHeight > main.clientHeight);
      if (overflows) throw new Error(`Slide ${index} of ${file} does not fit its frame.`);
      await page.screenshot({ path: join(folder, `${index}.png`) });
    }
    const list = slides.map(({ seconds }, index) => `file ${index}.png\nduration ${seconds.toFixed(1)}\n`);
    // The last picture is named again, or ffmpeg would drop its duration.
    await writeFile(join(folder, 'slides.txt'), `${list.join('')}file ${slides.length - 1}.png\n`);
    execFileSync('ffmpeg', ['-v', 'error', '-y', '-f', 'concat', '-i', 'slides.txt', ...ENCODING.split(' '), file], {
      cwd: folder,
    });
  } finally {
    await rm(folder, { recursive: true });
  }
}

await mkdir(CLIPS, { recursive: true });
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage({ viewport: FRAME, deviceScaleFactor: 2 });
  for (const topic of starterTopics.filter(({ videoUrl }) => videoUrl !== null)) {
    await film(page, slidesOf(lessonOf(topic)), join(CLIPS, `${topic.id}.mp4`));
    console.log(`${topic.id}.mp4`);
  }
} finally {
  await browser.close();
}
