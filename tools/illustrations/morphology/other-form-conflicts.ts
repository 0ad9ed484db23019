import { matchesColorClass } from './color-classes';
import type { OtherFormMorphology } from './other-forms';
import type { Traits } from './parts';

function findPoreConflicts(morphology: OtherFormMorphology, traits: Traits): string[] {
  if (!('hymenophore' in morphology)) return [];
  const { kind, color } = morphology.hymenophore;
  if (kind !== 'pores') return [];
  const poreColors = traits['pore-color'];
  if (!poreColors) return ['hymenophore.kind is "pores", but the traits have no pore-color'];
  if (poreColors.some((colorName) => matchesColorClass(color, colorName))) return [];
  return [`hymenophore.color ${color} matches none of pore-color [${poreColors.join(', ')}]`];
}

function findStipeConflicts(morphology: OtherFormMorphology, traits: Traits): string[] {
  if (morphology.form !== 'stipitate-polypore') return [];
  const positions = traits['stipe-position'];
  const drawnPosition = morphology.eccentricity ? 'lateral-or-absent' : 'central';
  if (!positions || positions.includes(drawnPosition)) return [];
  return [
    `morphology shows stipe-position "${drawnPosition}", but traits list [${positions.join(', ')}]`
  ];
}

/** Lists the drawn pore and stipe characters of a polypore that contradict traits. */
export function findOtherFormConflicts(morphology: OtherFormMorphology, traits: Traits): string[] {
  return [...findPoreConflicts(morphology, traits), ...findStipeConflicts(morphology, traits)];
}
