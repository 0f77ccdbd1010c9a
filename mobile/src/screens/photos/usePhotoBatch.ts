import { useEffect, useEffectEvent, useState } from 'react';
import {
  useAttachPhotoGroupMutation,
  useDiscardPhotoSourcesMutation,
  useMatchPhotoBatchMutation,
  usePickBatchPhotosMutation,
} from '../../store/photoEndpoints';
import type {
  BatchCamera,
  BatchPhoto,
  BatchSource,
  PhotoBatch,
  PhotoDestination,
  PhotoRejection,
} from '../../types/photos';
import {
  assignBatchPhoto,
  groupBatchPhotos,
  type BatchChoices,
  type BatchGroups,
} from './groupBatchPhotos';

export interface BatchOutcome {
  photoCount: number;
  assessmentCount: number;
  rejections: PhotoRejection[];
  error?: unknown;
}

interface PhotoBatchState extends BatchGroups {
  cameras: BatchCamera[];
  isMatching: boolean;
  isAttaching: boolean;
  /** Of the last selection, and of attaching it. */
  outcome: BatchOutcome;
  pickPhotos: () => Promise<void>;
  assignPhoto: (photo: BatchPhoto, destination: PhotoDestination | null) => void;
  selectGroup: (destinationId: string, isSelected: boolean) => void;
  attachSelectedGroups: () => Promise<void>;
}

const EMPTY_OUTCOME: BatchOutcome = { photoCount: 0, assessmentCount: 0, rejections: [] };

/** Holds the picked photos until they are attached, and deletes the rest when the screen closes. */
export function usePhotoBatch(incidentId: string): PhotoBatchState {
  const [pickBatchPhotos, picking] = usePickBatchPhotosMutation();
  const [matchPhotoBatch, matching] = useMatchPhotoBatchMutation();
  const [attachPhotoGroup] = useAttachPhotoGroupMutation();
  const [discardSources] = useDiscardPhotoSourcesMutation();
  // Finished sources stay, as evidence for their cameras' clocks and to recognize repeats.
  const [sources, setSources] = useState<BatchSource[]>([]);
  const [finishedUris, setFinishedUris] = useState<string[]>([]);
  const [batch, setBatch] = useState<PhotoBatch>({ photos: [], cameras: [] });
  const [choices, setChoices] = useState<BatchChoices>({
    destinationsByUri: {},
    selectionById: {},
  });
  const [isAttaching, setIsAttaching] = useState(false);
  const [pickRejections, setPickRejections] = useState<PhotoRejection[]>([]);
  const [outcome, setOutcome] = useState(EMPTY_OUTCOME);

  const photos = batch.photos.filter(({ source }) => !finishedUris.includes(source.uri));
  const { groups, unassignedPhotos } = groupBatchPhotos(photos, choices);

  // A photo that the user left out or gave a new draft tells no clock, so the next one is asked about.
  const cameras = batch.cameras.map(camera => {
    const questionIndex = batch.photos.findIndex(({ source }) => source.uri === camera.questionUri);
    if (questionIndex < 0) return camera;
    const question = [...batch.photos.slice(questionIndex), ...batch.photos].find(
      ({ source, destination }) =>
        source.cameraId === camera.cameraId &&
        source.takenAtMs !== null &&
        !destination &&
        !(source.uri in choices.destinationsByUri),
    );
    return { ...camera, questionUri: question?.source.uri ?? null };
  });

  // An import in progress continues when the session ends, so its files must stay.
  const discardRemainingPhotos = useEffectEvent(() => {
    if (!isAttaching) void discardSources(photos.map(photo => photo.source));
  });
  useEffect(() => () => discardRemainingPhotos(), []);

  async function matchSources(nextSources: BatchSource[]): Promise<void> {
    const { data } = await matchPhotoBatch({ incidentId, sources: nextSources });
    if (!data) return;
    setSources(nextSources);
    setBatch(data);
  }

  async function pickPhotos(): Promise<void> {
    const { data } = await pickBatchPhotos(sources);
    if (!data || data.sources.length + data.rejections.length === 0) return;
    setOutcome(EMPTY_OUTCOME);
    setPickRejections(data.rejections);
    await matchSources([...sources, ...data.sources]);
  }

  function assignPhoto({ source }: BatchPhoto, destination: PhotoDestination | null): void {
    const { uri } = source;
    setChoices(assignBatchPhoto(choices, groups, uri, destination));
    const isAnswer = cameras.some(({ cameraId, offsetMs, questionUri }) =>
      offsetMs === null && questionUri ? cameraId === source.cameraId : questionUri === uri,
    );
    const placedAssessmentId = destination?.newDraftFields ? null : destination?.id;
    if (!(isAnswer && placedAssessmentId) && !source.placedAssessmentId) return;
    void matchSources(
      sources.map(item => (item.uri === uri ? { ...item, placedAssessmentId } : item)),
    );
  }

  function selectGroup(destinationId: string, isSelected: boolean): void {
    const selectionById = { ...choices.selectionById, [destinationId]: isSelected };
    setChoices({ ...choices, selectionById });
  }

  async function attachSelectedGroups(): Promise<void> {
    setIsAttaching(true);
    const total: BatchOutcome = { ...EMPTY_OUTCOME, rejections: [] };
    const destinationsByUri = { ...choices.destinationsByUri };
    for (const { destination, photos: groupPhotos } of groups.filter(group => group.isSelected)) {
      const groupSources = groupPhotos.map(photo => photo.source);
      const { data, error } = await attachPhotoGroup({
        incidentId,
        destination,
        sources: groupSources,
      });
      total.error ??= error;
      if (!data) continue;
      const addedCount = groupSources.length - data.rejections.length;
      total.rejections.push(...data.rejections);
      total.photoCount += addedCount;
      total.assessmentCount += Math.sign(addedCount);
      for (const { uri } of groupSources) destinationsByUri[uri] = data.destination;
      setFinishedUris(current => [...current, ...data.finishedUris]);
    }
    setChoices(current => ({ ...current, destinationsByUri }));
    setOutcome(total);
    setIsAttaching(false);
  }

  return {
    groups,
    unassignedPhotos,
    cameras,
    isMatching: picking.isLoading || matching.isLoading,
    isAttaching,
    outcome: {
      ...outcome,
      rejections: [...pickRejections, ...outcome.rejections],
      error: picking.error ?? matching.error ?? outcome.error,
    },
    pickPhotos,
    assignPhoto,
    selectGroup,
    attachSelectedGroups,
  };
}
