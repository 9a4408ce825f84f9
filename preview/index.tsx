import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import * as assets from '../generated/assets';
import { App } from '../src/root/app';
import { createPreviewServices } from './adapters/create-preview-services';

const services = createPreviewServices(assets);

registerRootComponent(() => <App services={services} />);
