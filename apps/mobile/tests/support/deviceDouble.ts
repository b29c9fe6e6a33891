/** Haptics and keep-awake, either of which a phone may refuse. */

export class Device {
  felt: string[] = [];
  isKeptAwake = false;
  refuses = false;

  private async call(effect: () => void) {
    if (this.refuses) throw new Error('Not available');
    effect();
  }

  haptics() {
    const feel = (kind: string) => this.call(() => this.felt.push(kind));
    return {
      impactAsync: feel,
      notificationAsync: feel,
      ImpactFeedbackStyle: { Light: 'light' },
      NotificationFeedbackType: { Success: 'success' },
    };
  }

  keepAwake() {
    return {
      activateKeepAwakeAsync: () => this.call(() => (this.isKeptAwake = true)),
      deactivateKeepAwake: () => this.call(() => (this.isKeptAwake = false)),
    };
  }
}
