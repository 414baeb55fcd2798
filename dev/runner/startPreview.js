import runWithSampleData from './runWithSampleData.js';
import startPreviewServer from './startPreviewServer.js';

runWithSampleData(startPreviewServer);
