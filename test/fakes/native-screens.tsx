const screens = jest.requireActual('react-native-screens');

/** iOS mounts every tab and shows the selected one. This hides the others from queries too. */
function TabScreen(props) {
  return <screens.Tabs.Screen {...props} aria-hidden={props.pointerEvents === 'none'} />;
}

export const nativeScreens = {
  __esModule: true,
  ...screens,
  Tabs: { ...screens.Tabs, Screen: TabScreen },
};
