import './preview.css';

import { registerApp } from '~/registerApp';

import { createDevConfig } from '../createDevConfig';
import { createBrowserServices } from './createBrowserServices';
import { openBrowserStorage } from './openBrowserStorage';

async function startBrowserPreview(): Promise<void> {
  const config = createDevConfig(window.location.hostname);
  const services = createBrowserServices(config, await openBrowserStorage());
  // End-to-end tests and the browser console control the fakes through this global.
  Object.assign(window, { cirroServices: services });
  registerApp(services);
}

void startBrowserPreview();
