export * from './AssessmentCard';
export * from './DesignationBadge';
export * from './DesignationTiles';
export * from './FieldComparisonTable';
export * from './StatusBadge';
