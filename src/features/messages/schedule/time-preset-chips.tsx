import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui';
import { useDateFormatter } from '@/features/profile/use-profile';

import {
  getTimeInOneHour,
  listTimePresets,
  type TimePreset,
  type TimePresetId,
} from './time-presets';

type TimePresetChipsProps = {
  presetIds: TimePresetId[];
  sendAt: string | null;
  onSelect: (sendAt: string) => void;
};

export function TimePresetChips({ presetIds, sendAt, onSelect }: TimePresetChipsProps) {
  const presets = listTimePresets(useDateFormatter()).filter(({ id }) => presetIds.includes(id));
  // "In 1 hour" moves with the clock, so its selection is recognized by the time that it gave.
  const [usedPreset, setUsedPreset] = useState<TimePreset>();
  const selectedId = [usedPreset, ...presets].find((preset) => preset?.sendAt === sendAt)?.id;

  function selectPreset(preset: TimePreset) {
    const presetSendAt = preset.id === 'inOneHour' ? getTimeInOneHour(new Date()) : preset.sendAt;
    setUsedPreset({ ...preset, sendAt: presetSendAt });
    onSelect(presetSendAt);
  }

  return (
    <View role="radiogroup" aria-label="Quick times" className="flex-row flex-wrap gap-x-2">
      {presets.map((preset) => (
        <Chip
          key={preset.id}
          role="radio"
          aria-checked={preset.id === selectedId}
          label={preset.label}
          variant={preset.id === selectedId ? 'selected' : 'filled'}
          onPress={() => selectPreset(preset)}
        />
      ))}
    </View>
  );
}
