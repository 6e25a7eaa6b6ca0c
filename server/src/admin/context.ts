import type { Services } from '../services';

/** What an operation works with, in the running server or in the command's own process. */
export interface Context extends Services {
  /** Sends a line of progress or of output to the command. It throws once the command has gone. */
  emit: (line: string) => Promise<void>;
}
