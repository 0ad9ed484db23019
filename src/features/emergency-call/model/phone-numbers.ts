export interface PhoneNumber {
  /** As written in its own country. */
  displayed: string;
  dialled: string;
}

export const EMERGENCY_NUMBER: PhoneNumber = { displayed: '112', dialled: '112' };

// The United Kingdom has no public poison line; NHS 111 takes those calls.
export const POISON_CENTRES = [
  { country: 'france', displayed: '01 45 42 59 59', dialled: '+33145425959' },
  { country: 'belgium', displayed: '070 245 245', dialled: '070245245' },
  { country: 'switzerland', displayed: '145', dialled: '145' },
  { country: 'unitedKingdom', displayed: '111', dialled: '111' },
  { country: 'ireland', displayed: '01 809 2166', dialled: '+35318092166' }
] as const;
