import { BuyCheckScreen } from '../../screens/buyCheck/BuyCheckScreen';
import { ColorMapScreen } from '../../screens/colorMap/ColorMapScreen';
import { SetCheckScreen } from '../../screens/shopping/SetCheckScreen';
import { ShoppingListScreen } from '../../screens/shopping/ShoppingListScreen';
import { Stack } from '../stack';

export const shoppingScreens = (
  <Stack.Group>
    <Stack.Screen name="BuyCheck" component={BuyCheckScreen} />
    <Stack.Screen name="ColorMap" component={ColorMapScreen} />
    <Stack.Screen name="ShoppingList" component={ShoppingListScreen} />
    <Stack.Screen name="SetCheck" component={SetCheckScreen} />
  </Stack.Group>
);
