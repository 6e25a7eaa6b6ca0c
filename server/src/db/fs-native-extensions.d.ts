declare module 'fs-native-extensions' {
  /** Takes the operating system's exclusive lock on an open file, or gives false if another holder has it. */
  export function tryLock(fd: number): boolean;
}
