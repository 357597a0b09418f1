import type { Content } from '@saltchuck/domain';
import { Option, program } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { assignSurveys } from './assignSurveys';
import { describeChanges } from './describeChanges';
import { exportResearch } from './exportResearch';
import { exportSurveys } from './exportSurveys';
import { fetchPublishedContent } from './fetchPublishedContent';
import { InputError } from './input/InputError';
import { loadRelease, type Release } from './loadContent';
import { loadSurveySchedules } from './loadSurveySchedules';
import { publishRelease } from './publishRelease';
import { serializeRelease } from './serializeRelease';

interface ProjectOptions {
  project: string;
}

const DIRECTORIES_DESCRIPTION = "content directories; a later one's file replaces an earlier one's";

function createProjectOption(): Option {
  return new Option('--project <id>', 'Firebase project id');
}

function connectFirestore(projectId: string): Firestore {
  return getFirestore(initializeApp({ projectId }));
}

async function validateRelease(directories: string[]): Promise<Release> {
  const release = await loadRelease(directories);
  const { sectionHashes } = serializeRelease(release);
  console.log(
    `The files are valid: ${sectionHashes.length} sections and ${release.images.size} images.`,
  );
  return release;
}

async function printChanges(firestore: Firestore, content: Content): Promise<void> {
  const changes = describeChanges(await fetchPublishedContent(firestore), content);
  console.log(changes.join('\n') || 'No changes against the published release.');
}

program.name('npm run admin --').description("Saltchuck's content administration");

program
  .command('validate')
  .description('check content files and, with --project, print what publishing would change')
  .argument('<directories...>', DIRECTORIES_DESCRIPTION)
  .addOption(createProjectOption())
  .action(async (directories: string[], { project }: Partial<ProjectOptions>) => {
    const { content } = await validateRelease(directories);
    if (project) await printChanges(connectFirestore(project), content);
    else console.log('Add --project <id> to compare them with the published release.');
  });

program
  .command('publish')
  .description('check content files, print what changes and publish them as one release')
  .argument('<directories...>', DIRECTORIES_DESCRIPTION)
  .addOption(createProjectOption().makeOptionMandatory())
  .action(async (directories: string[], { project }: ProjectOptions) => {
    const release = await validateRelease(directories);
    const firestore = connectFirestore(project);
    await printChanges(firestore, release.content);
    const { updatedAt } = await publishRelease(firestore, release);
    console.log(`Project ${project} serves this release, last updated ${updatedAt}.`);
  });

program
  .command('assign-surveys')
  .description('assign survey periods to licence numbers')
  .argument('<file>', 'CSV schedule to read')
  .addOption(createProjectOption().makeOptionMandatory())
  .action(async (filePath: string, { project }: ProjectOptions) => {
    const schedules = loadSurveySchedules(filePath);
    const { createdCount, correctedCount } = await assignSurveys(
      connectFirestore(project),
      schedules,
    );
    console.log(
      `Survey periods saved: ${schedules.length}. Assignments created: ${createdCount}, corrected: ${correctedCount}.`,
    );
  });

program
  .command('export-research')
  .description('export the enhanced catch records under pseudonyms')
  .argument('<file>', 'CSV file to write')
  .addOption(createProjectOption().makeOptionMandatory())
  .action(async (filePath: string, { project }: ProjectOptions) => {
    const recordCount = await exportResearch(connectFirestore(project), filePath);
    console.log(`Records written to ${filePath}: ${recordCount}.`);
  });

program
  .command('export-surveys')
  .description('export the submitted survey answers')
  .argument('<file>', 'CSV file to write')
  .addOption(createProjectOption().makeOptionMandatory())
  .action(async (filePath: string, { project }: ProjectOptions) => {
    const surveyCount = await exportSurveys(connectFirestore(project), filePath);
    console.log(`Surveys written to ${filePath}: ${surveyCount}.`);
  });

program.parseAsync().catch((error: unknown) => {
  console.error(
    error instanceof InputError ? `${error.message}\nNothing was written.` : String(error),
  );
  process.exitCode = 1;
});
