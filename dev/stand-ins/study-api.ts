import { simulateRequest } from './simulate-request';
import { createFixedStudyApi } from './study-records';

export const standInStudyApi = createFixedStudyApi(simulateRequest);
