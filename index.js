// Defines crypto.getRandomValues, which uuid needs, before any other module loads.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Root);
