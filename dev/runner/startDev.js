import runWithSampleData from './runWithSampleData.js';
import startMetro from './startMetro.js';

runWithSampleData(startMetro);
