export interface ReturnReason {
  label: string;
  comment: string;
}

export const COMMON_RETURN_REASONS: readonly ReturnReason[] = [
  { label: 'Photos needed', comment: 'Please add photos that show the damage.' },
  { label: 'Designation', comment: 'The designation does not match the damage. Please check it.' },
  { label: 'Water depth', comment: 'Please measure the water line and enter the depth.' },
  { label: 'Address or pin', comment: 'Please check the address and the pin.' },
  { label: 'Values or loss', comment: 'Please check the values and the estimated loss.' },
  { label: 'Insurance', comment: 'Please ask whether the property is insured.' },
  { label: 'Contact', comment: 'Please add a way to reach the owner or occupant.' },
];

/** Appends the sentence of `reason` to `comment`, or removes it when it is already there. */
export function toggleReturnReason(comment: string, reason: ReturnReason): string {
  const parts = comment.includes(reason.comment)
    ? comment.split(reason.comment)
    : [comment, reason.comment];
  return parts
    .map(part => part.trim())
    .filter(Boolean)
    .join(' ');
}
