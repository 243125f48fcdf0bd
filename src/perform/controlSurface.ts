import { getAddressKey } from '@/src/midi/messages';
import type { Control } from '@/src/project/types';

import { isMomentaryButton } from './controlMessages';
import type { ControlOutput } from './controlOutput';
import { createHeldControls, type HeldControls } from './heldControls';
import { releaseNoteToggles } from './sustainedNotes';
import type { ControlPredicate } from './types';

/** The controls on the screen. Only these can be pressed. */
export interface ControlSurface extends Pick<HeldControls, 'moveFader' | 'releaseControl'> {
  pressControl: (controlId: string) => void;
  releaseHeldControls: () => void;
  /** Releases the held controls and the latched Note toggles that match `isLeaving`. */
  releaseLeavingControls: (isLeaving: ControlPredicate) => void;
  /** Replaces the visible controls, after releasing those that are not in `controls`. */
  showControls: (controls: readonly Control[]) => void;
}

export function createControlSurface(output: ControlOutput): ControlSurface {
  const heldControls = createHeldControls(output);
  let visibleControls = new Map<string, Control>();
  let announcedAddressKeys: string | null = null;

  function releaseLeavingControls(isLeaving: ControlPredicate): void {
    heldControls.releaseControls(isLeaving);
    releaseNoteToggles(output, [...visibleControls.values()].filter(isLeaving));
  }

  function announceMomentaryAddresses(controls: readonly Control[]): void {
    const addresses = controls
      .filter(isMomentaryButton)
      .map(({ msgType, channel, number }) => ({ msgType, channel, number }));
    const addressKeys = addresses.map(getAddressKey).join();
    if (addressKeys === announcedAddressKeys) return;
    announcedAddressKeys = addressKeys;
    output.midiSender.setMomentaryAddresses(addresses);
  }

  return {
    pressControl(controlId) {
      const control = visibleControls.get(controlId);
      if (control) heldControls.pressControl(control);
    },
    moveFader: heldControls.moveFader,
    releaseControl: heldControls.releaseControl,
    releaseHeldControls: () => heldControls.releaseControls(() => true),
    releaseLeavingControls,

    showControls(controls) {
      const controlsById = new Map(controls.map((control) => [control.id, control]));
      releaseLeavingControls(({ id }) => !controlsById.has(id));
      visibleControls = controlsById;
      // The bridge releases only the listed addresses, so the list changes after the releases.
      announceMomentaryAddresses(controls);
    },
  };
}
