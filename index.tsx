import { registerApp } from './registerApp';
import { readAppConfig } from './services/appConfig';
import { createServices } from './services/createServices';

registerApp(createServices(readAppConfig()));
