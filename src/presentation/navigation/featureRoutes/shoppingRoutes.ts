export type ShoppingRoutes = {
  BuyCheck: undefined;
  ColorMap: undefined;
  ShoppingList: undefined;
  SetCheck: { setId: string };
};
