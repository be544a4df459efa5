import type { StudyApi } from '@/services/study-api';

import { createFixedStudyApi } from '../../dev/stand-ins/study-records';

export class FakeStudyApi implements StudyApi {
  /** Every call awaits this mock, so a test can delay or reject it. */
  simulateRequest = jest.fn().mockResolvedValue(undefined);
  private readonly fixedApi = createFixedStudyApi(this.simulateRequest);

  getWordAnalysis = jest.fn(this.fixedApi.getWordAnalysis);
  getDictionaryEntry = jest.fn(this.fixedApi.getDictionaryEntry);
  getCommentary = jest.fn(this.fixedApi.getCommentary);
}
