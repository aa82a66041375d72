import { registerApp } from '../registerApp';
import { browserAdapters } from './browserAdapters';

registerApp(browserAdapters);
