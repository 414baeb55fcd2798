import createAppConfig from '../scripts/createAppConfig.cjs';

export default createAppConfig('../assets');
