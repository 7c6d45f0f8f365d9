export type IdeaRoutes = {
  IdeaDetail: { ideaId: string };
};
