/** The choice of ambient sound. A locked one opens the Paywall. */

import { SOUNDS } from '@morning/rules';
import type { ReactElement } from 'react';
import { useSetting } from '../../hooks/useRecords';
import { useGatedChoices } from '../../hooks/useSettings';
import { CheckMark } from './CheckMark';
import { Divided } from './Divided';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface SoundPickerProps {
  onPicked?: () => void;
}

export function SoundPicker({ onPicked }: SoundPickerProps): ReactElement {
  const soundId = useSetting('soundId');
  const { isChoiceLocked, choose } = useGatedChoices();
  return (
    <Divided role="radiogroup" aria-label="Sound">
      {SOUNDS.map((sound) => (
        <ListRow
          key={sound.label}
          role="radio"
          icon={sound.icon}
          title={sound.label}
          label={isChoiceLocked(sound) ? `${sound.label}, locked` : sound.label}
          aria-checked={sound.id === soundId}
          onPress={() => {
            onPicked?.();
            choose(sound, { soundId: sound.id });
          }}
          trailing={
            isChoiceLocked(sound) ? (
              <Icon name="lock-outline" size="lg" tone="muted" />
            ) : (
              <CheckMark role="radio" isChecked={sound.id === soundId} />
            )
          }
        />
      ))}
    </Divided>
  );
}
