import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {CategoryContainer} from '../screens/Category/CategoryContainer';
import {LibraryContainer} from '../screens/Library/LibraryContainer';
import type {LibraryStackRoutes} from '../screens/routes';

const Stack = createNativeStackNavigator<LibraryStackRoutes>();

export function LibraryStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Library" component={LibraryContainer} />
      <Stack.Screen name="Category" component={CategoryContainer} />
    </Stack.Navigator>
  );
}
