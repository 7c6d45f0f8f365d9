import type { CustomMarkerValues } from '../../../domain/entities/customMarker';

export type CollectionRoutes = {
  ImportExport: undefined;
  /** `text` is the CSV or text list to import. */
  ImportPreview: { text: string };
  CustomMarkerEditor:
    { markerId?: string; initialValues?: Partial<CustomMarkerValues> } | undefined;
};
