export * from './AssessmentCard';
export * from './CorrectionNotices';
export * from './DeleteDraftButton';
export * from './DesignationBadge';
export * from './DesignationTiles';
export * from './FieldComparisonTable';
export * from './RecordFlags';
export * from './StatusBadge';
