import type { Command } from 'commander';

import type { Perform } from '../admin/operations';
import { tell } from './output';
import { chooseTarget, dataOption } from './target';

export interface SiteFlags {
  data?: string;
}

export function siteCommand(parent: Command, usage: string, description: string): Command {
  return parent.command(usage).description(description).addOption(dataOption());
}

export async function readSite<T>(
  flags: SiteFlags,
  work: (perform: Perform) => Promise<T>,
  mayCreate = false,
): Promise<T> {
  // Loaded on demand, so that --help is quick.
  const { withSite } = await import('../admin/reach');
  return withSite(chooseTarget(flags), { mayCreate, tell }, work);
}

export function changeSite<T>(flags: SiteFlags, work: (perform: Perform) => Promise<T>, mayCreate = false): Promise<T> {
  return readSite(
    flags,
    async (perform) => {
      if (await perform('isDemo', undefined)) {
        tell('Note: this is the demo\'s folder, which "serve" will not open. Keep real data in another --data.');
      }
      return work(perform);
    },
    mayCreate,
  );
}
