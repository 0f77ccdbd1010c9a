import { idSchema, type AreaCoverage, type Bounds, type Coverage } from '@aftermark/domain';
import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoAdd, IoMapOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { z } from 'zod';
import { useApiQuery } from '../../api/useApiQuery';
import { EmptyState } from '../../components/EmptyState';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { usePageUrl } from '../../hooks/usePageUrl';
import { useUrlState } from '../../hooks/useUrlState';
import { useIncident } from '../../incident/IncidentContext';
import { useSession } from '../../session/SessionContext';
import { Page } from '../../shell/Page';
import { PrintSheetsButton } from './addressDownloads';
import { AreaEditor } from './AreaEditor';
import { AreaList } from './AreaList';
import { CoverageCards } from './CoverageCards';
import { CoverageMap } from './CoverageMap';
import classes from './CoveragePage.module.css';
import { CoverageTable } from './CoverageTable';
import { SelectionLayer } from './SelectionLayer';
import { useAddressSelection } from './useAddressSelection';

const urlStateSchema = z.object({ areaId: idSchema.optional() });

/** `area` is absent for a new area. */
type EditTarget = { area?: AreaCoverage };

interface WorkspaceProps {
  coverage: Coverage;
  countyBounds: Bounds;
  editTarget: EditTarget | null;
  onEditTargetChange: (editTarget: EditTarget | null) => void;
}

function Workspace({
  coverage,
  countyBounds,
  editTarget,
  onEditTargetChange,
}: WorkspaceProps): ReactNode {
  const { areas, areaTotals } = coverage;
  const [{ areaId }] = useUrlState(urlStateSchema);
  const selectedArea = areas.find(area => area.id === areaId);
  const selection = useAddressSelection(editTarget?.area?.id);
  const shownArea = editTarget?.area ?? selectedArea;

  function closeEditor(): void {
    selection.clearSelection();
    onEditTargetChange(null);
  }

  return (
    <>
      <CoverageCards coverage={coverage} area={selectedArea} />
      <div className={classes.workspace}>
        <CoverageMap
          bounds={shownArea?.bounds ?? areaTotals.bounds ?? countyBounds}
          areaId={shownArea?.id}
          isInteractive={!editTarget}
        >
          {editTarget && <SelectionLayer selection={selection} />}
        </CoverageMap>
        {editTarget ? (
          <AreaEditor
            openedArea={editTarget.area}
            areas={areas}
            selection={selection}
            onClose={closeEditor}
          />
        ) : (
          <AreaList
            coverage={coverage}
            selectedArea={selectedArea}
            onEdit={area => onEditTargetChange({ area })}
          />
        )}
      </div>
      <CoverageTable coverage={coverage} />
    </>
  );
}

function MissingAddressList({ isAdmin }: { isAdmin: boolean }): ReactNode {
  const getPageUrl = usePageUrl();
  return (
    <Panel>
      <EmptyState
        icon={IoMapOutline}
        title="Coverage needs the county’s addresses"
        description={`The county’s address points are the list of what there is to visit. ${isAdmin ? 'Import them once, for every incident.' : 'Ask your administrator to import them.'}`}
        action={
          isAdmin && (
            <Button component={Link} to={getPageUrl('/setup', { tab: 'addresses' })}>
              Import addresses
            </Button>
          )
        }
      />
    </Panel>
  );
}

export function CoveragePage(): ReactNode {
  const { id } = useIncident();
  const isAdmin = useSession().user.role === 'admin';
  const coverageQuery = useApiQuery('getCoverage', { params: { id } });
  const [editTarget, setEditTarget] = useState<EditTarget | null>(null);
  const { areas = [], addressCount = 0 } = coverageQuery.data ?? {};
  return (
    <Page
      title="Coverage"
      actions={
        <>
          {areas.length > 0 && <PrintSheetsButton areas={areas} />}
          {isAdmin && addressCount > 0 && (
            <Button
              leftSection={<IoAdd />}
              disabled={editTarget !== null}
              onClick={() => setEditTarget({})}
            >
              New area
            </Button>
          )}
        </>
      }
    >
      <QueryState query={coverageQuery} skeletonHeight={640}>
        {coverage =>
          coverage.bounds ? (
            <Workspace
              coverage={coverage}
              countyBounds={coverage.bounds}
              editTarget={editTarget}
              onEditTargetChange={setEditTarget}
            />
          ) : (
            <MissingAddressList isAdmin={isAdmin} />
          )
        }
      </QueryState>
    </Page>
  );
}
