import path from 'node:path';
import type { Command } from 'commander';
import { bareNumber } from '#contract/typing';
import { viewIdentityPhoto } from '../../features/operator/identityPhoto';
import { readSettings, secretSettings } from '../../settings';
import { asOperator } from './asOperator';

export function addKycCommand(program: Command): void {
  program
    .command('kyc')
    .description('look at an ID photo')
    .command('photo')
    .description("save a member's ID photo to look at, and log the viewing")
    .argument('<member-number>')
    .option('--out <file>', 'the file to write (default: id-photo-<member-number> in this folder)')
    .action(savePhoto);
}

async function savePhoto(memberNo: string, { out }: { out?: string }): Promise<void> {
  const { writeWhole } = await import('../../formats/outputFiles');
  const { Keys, loadKeys } = await import('../../security/keys');

  const { photo, mediaType } = await asOperator(async (operator, db, mode) => {
    // loadKeys() also checks the key against the database, which an operator's login may not do.
    const keys =
      mode === 'live'
        ? new Keys(readSettings(secretSettings).SECRET_KEY)
        : await loadKeys(db, mode);
    return viewIdentityPhoto(operator, keys, memberNo);
  });
  const file = out ?? `id-photo-${bareNumber(memberNo)}.${path.posix.basename(mediaType)}`;
  await writeWhole(file, [photo]);
  console.log(`Saved ${file}. The viewing is logged; delete the file once you have looked.`);
}
