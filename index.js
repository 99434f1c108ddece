// First, because request ids are made with crypto.getRandomValues, which phones lack.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/core/App';

AppRegistry.registerComponent(name, () => App);
