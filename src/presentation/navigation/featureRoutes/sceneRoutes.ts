export type SceneRoutes = {
  SceneGallery: undefined;
};
