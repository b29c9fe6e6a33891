/** Haptics, keep-awake and the system's colours, any of which a phone may refuse. */

export class Device {
  felt: string[] = [];
  isKeptAwake = false;
  navigationButtons?: string;
  windowColour?: string;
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

  systemColours() {
    return {
      setButtonStyleAsync: (style: string) => this.call(() => (this.navigationButtons = style)),
      setBackgroundColorAsync: (colour: string) => this.call(() => (this.windowColour = colour)),
    };
  }

  keepAwake() {
    return {
      // Taking the lock is slower than letting it go.
      activateKeepAwakeAsync: async () => {
        await new Promise((resolve) => setTimeout(resolve, 10));
        await this.call(() => (this.isKeptAwake = true));
      },
      deactivateKeepAwake: () => this.call(() => (this.isKeptAwake = false)),
    };
  }
}
