export interface FavoriteIdea {
  ideaId: string;
}
