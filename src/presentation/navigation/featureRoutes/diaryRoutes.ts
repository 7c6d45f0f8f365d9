export type DiaryRoutes = {
  DiaryEntry: { entryId: string };
  DiaryEditor:
    { entryId?: string; initialValues?: { title?: string; markerIds?: string[] } } | undefined;
  DiaryPhotos: { photoNames: string[]; initialIndex: number };
  DiaryStatistics: undefined;
};
