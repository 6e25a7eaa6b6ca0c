import { Platform } from 'react-native';

/** A permission and the system's dialog for it. */
export class Permission {
  granted = false;
  /** What the user chooses in the dialog. */
  allows = true;
  dialogsShown = 0;
  private refusals = 0;

  /** iOS shows the dialog once, and Android until it has been refused twice. */
  private get canAskAgain() {
    return this.refusals < (Platform.OS === 'ios' ? 1 : 2);
  }

  reset(state: 'granted' | 'blocked' | 'undetermined') {
    this.granted = state === 'granted';
    this.allows = true;
    this.dialogsShown = 0;
    this.refusals = state === 'blocked' ? Infinity : 0;
  }

  get = async () => {
    const { granted, refusals, canAskAgain } = this;
    const status = granted ? 'granted' : refusals > 0 ? 'denied' : 'undetermined';
    return { status, granted, canAskAgain: granted || canAskAgain, expires: 'never' };
  };

  request = async () => {
    if (!this.granted && this.canAskAgain) {
      this.dialogsShown += 1;
      this.granted = this.allows;
      if (!this.allows) this.refusals += 1;
    }
    return this.get();
  };
}
