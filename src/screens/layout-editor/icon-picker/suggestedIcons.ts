import type { IconName } from '@/src/components/Icon';

export interface IconGroup {
  title: string;
  names: readonly IconName[];
}

// prettier-ignore
/** What the icon picker shows before a search. */
export const SUGGESTED_ICON_GROUPS: readonly IconGroup[] = [
  {
    title: 'Transport',
    names: [
      'play', 'pause', 'stop', 'record', 'play-pause', 'skip-previous',
      'skip-next', 'rewind', 'fast-forward', 'step-backward', 'step-forward', 'repeat',
      'repeat-once', 'shuffle-variant', 'restart', 'infinity', 'eject', 'timer-outline',
      'flag', 'flag-checkered', 'arrow-up-bold', 'arrow-down-bold', 'gesture-tap', 'power',
    ],
  },
  {
    title: 'Music',
    names: [
      'music', 'music-note', 'music-clef-treble', 'music-clef-bass', 'metronome', 'piano',
      'guitar-electric', 'guitar-acoustic', 'guitar-pick', 'violin', 'trumpet', 'saxophone',
      'microphone-variant', 'microphone-variant-off', 'account-voice', 'headphones', 'speaker', 'amplifier',
      'volume-high', 'volume-off', 'tune-vertical', 'waveform', 'sine-wave', 'bell',
    ],
  },
  {
    title: 'Lighting and stage',
    names: [
      'lightbulb-on', 'lightbulb-off', 'lightbulb-group', 'spotlight', 'spotlight-beam', 'track-light',
      'string-lights', 'led-strip-variant', 'alarm-light', 'flash', 'flare', 'creation',
      'brightness-6', 'white-balance-sunny', 'weather-night', 'weather-fog', 'weather-lightning', 'fire',
      'palette', 'curtains', 'drama-masks', 'projector', 'video', 'party-popper',
    ],
  },
];
