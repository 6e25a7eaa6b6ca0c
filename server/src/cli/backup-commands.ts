import type { Command } from 'commander';

import type { Contents } from '../admin/backup/format';
import { UsageError } from '../refusal';
import { plural } from './output';
import { readSite, siteCommand, type SiteFlags } from './site-access';
import { chooseTarget, existingFile, resolveUserPath } from './target';

function describe({ schedules, photos }: Contents): string {
  return `${plural(schedules, 'schedule')} and ${plural(photos, 'photo')}`;
}

export function addBackupCommands(program: Command): void {
  siteCommand(program, 'backup <file>', 'save the embedded database, photos included, to a new file').action(
    async (file: string, flags: SiteFlags) => {
      if (chooseTarget(flags).kind === 'postgres') {
        throw new UsageError('Back PostgreSQL up with pg_dump. The steps are in docs/running.md.');
      }
      const { saveBackup } = await import('../admin/backup/save');
      const path = resolveUserPath(file);
      console.log(`Saved ${describe(await readSite(flags, (perform) => saveBackup(perform, path)))} to ${path}.`);
    },
  );

  siteCommand(
    program,
    'restore <file>',
    'restore a backup into an empty folder or an empty PostgreSQL database',
  ).action(async (file: string, flags: SiteFlags) => {
    const { restoreBackup } = await import('../admin/backup/restore');
    const contents = await restoreBackup(existingFile(file), chooseTarget(flags));
    console.log(`Restored ${describe(contents)}, as they were at ${contents.createdAt}.`);
  });
}
