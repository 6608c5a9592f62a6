import { tellApp } from './bridge';

tellApp({ type: 'ready' });
