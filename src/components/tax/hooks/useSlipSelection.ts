import { useState } from 'react';
import type { SavedTaxSlip } from '../../../types/api';
import { areSlipsOverlapping, isDueSoon } from '../../../utils/taxSlips';

export interface SlipSelection {
  /** In the order of the list. No two of them overlap. */
  selectedSlips: SavedTaxSlip[];
  hasOverlappingSlips: boolean;
  /** Selecting a slip deselects those that overlap it. */
  toggleSlip: (slip: SavedTaxSlip) => void;
}

/** Without `initialIds` it starts with the slips that are due soon, except where the user must choose between overlapping ones. */
export function useSlipSelection(
  slips: SavedTaxSlip[],
  initialIds: string[] | undefined
): SlipSelection {
  const [chosenIds, setChosenIds] = useState(initialIds);

  function hasOverlap(slip: SavedTaxSlip): boolean {
    return slips.some(
      (other) => other !== slip && areSlipsOverlapping(slip, other)
    );
  }

  const selectedSlips = slips
    .filter(({ isPaymentPending }) => !isPaymentPending)
    .filter((slip) =>
      chosenIds
        ? chosenIds.includes(slip.id)
        : isDueSoon(slip.dueDate) && !hasOverlap(slip)
    );

  function toggleSlip(slip: SavedTaxSlip): void {
    const keptIds = selectedSlips
      .filter((other) => !areSlipsOverlapping(slip, other))
      .map(({ id }) => id);
    setChosenIds(
      selectedSlips.includes(slip) ? keptIds : [...keptIds, slip.id]
    );
  }

  return {
    selectedSlips,
    hasOverlappingSlips: slips.some(hasOverlap),
    toggleSlip,
  };
}
