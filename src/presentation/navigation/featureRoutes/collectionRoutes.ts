import type { CustomMarkerValues } from '../../../domain/entities/customMarker';

export type CollectionRoutes = {
  ImportExport: undefined;
  CustomMarkerEditor:
    { markerId?: string; initialValues?: Partial<CustomMarkerValues> } | undefined;
};
