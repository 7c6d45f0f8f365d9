import type { CustomMarker } from '../../../domain/entities/customMarker';

export type CollectionRoutes = {
  ImportExport: undefined;
  CustomMarkerEditor:
    { markerId?: string; initialValues?: Partial<Omit<CustomMarker, 'id'>> } | undefined;
};
