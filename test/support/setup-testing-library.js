// The first render of the app transforms many modules, which outlasts the default of one second.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });
