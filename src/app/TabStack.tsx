import type { TABS } from '../navigation/routes';
import * as screens from '../screens';
import { Stack, useStackOptions } from './Stack';

type Props = { firstScreen: (typeof TABS)[number]['screen'] };

export const TabStack = ({ firstScreen }: Props) => (
  <Stack.Navigator screenOptions={useStackOptions()}>
    <Stack.Screen name={firstScreen} component={screens[firstScreen]} />
    <Stack.Screen name="BladeHistory" component={screens.BladeHistory} />
    <Stack.Screen name="Browser" component={screens.Browser} />
    <Stack.Screen name="EarlierBlades" component={screens.EarlierBlades} />
    <Stack.Screen name="ImportCsv" component={screens.ImportCsv} />
    <Stack.Screen name="ItemDetail" component={screens.ItemDetail} />
    <Stack.Screen name="ItemEditor" component={screens.ItemEditor} />
    <Stack.Screen name="ItemShaves" component={screens.ItemShaves} />
    <Stack.Screen name="LogShave" component={screens.LogShave} />
    <Stack.Screen name="PhotoViewer" component={screens.PhotoViewer} />
    <Stack.Screen name="Randomize" component={screens.Randomize} />
    <Stack.Screen name="Razors" component={screens.Razors} />
    <Stack.Screen name="ScentTags" component={screens.ScentTags} />
    <Stack.Screen name="Settings" component={screens.Settings} />
    <Stack.Screen name="Share" component={screens.Share} />
    <Stack.Screen name="ShaveDetail" component={screens.ShaveDetail} />
    <Stack.Screen name="StatsRanking" component={screens.StatsRanking} />
  </Stack.Navigator>
);
