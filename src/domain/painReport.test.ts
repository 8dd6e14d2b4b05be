import { catalog } from '../../test/createTestRuntime';
import { getBilingualAudio, type PainQuestion } from './content';
import { listReportSentenceIds, toggleAnswerId } from './painReport';

const { pain } = catalog;

describe('toggleAnswerId', () => {
  function createQuestion(allowsMultiple: boolean): PainQuestion {
    const answers = ['first', 'second'].map((id) => ({
      ...getBilingualAudio(id),
      id,
      en: id,
      es: id,
      labelEn: id,
      labelEs: id,
    }));
    return { id: 'question', titleEn: 'Question', titleEs: 'Pregunta', allowsMultiple, answers };
  }

  it('replaces the answer of a single-answer question', () => {
    expect(toggleAnswerId(['first'], createQuestion(false), 'second')).toEqual(['second']);
  });

  it('adds to the answers of a multiple-answer question', () => {
    expect(toggleAnswerId(['first'], createQuestion(true), 'second')).toEqual(['first', 'second']);
  });

  it('keeps the answers of other questions', () => {
    expect(toggleAnswerId(['other'], createQuestion(false), 'first')).toEqual(['other', 'first']);
  });

  it('deselects a selected answer', () => {
    expect(toggleAnswerId(['first'], createQuestion(false), 'first')).toEqual([]);
  });
});

describe('listReportSentenceIds', () => {
  it('returns only the complaint when no question is answered', () => {
    expect(listReportSentenceIds(pain, 'pain_left_knee', [])).toEqual(['pain_left_knee']);
  });

  it('orders the answers by question rather than by selection', () => {
    const answerIds = ['pain_onset_today', 'pain_kind_sharp'];

    expect(listReportSentenceIds(pain, 'pain_neck', answerIds)).toEqual([
      'pain_neck',
      'pain_kind_sharp',
      'pain_onset_today',
    ]);
  });

  it.each([
    'pain_head',
    'pain_chest',
    'pain_emergency_head',
    'pain_emergency_chest',
    'pain_emergency_breathing',
    'pain_emergency_heat',
  ])('puts the warning before %s', (complaintId) => {
    expect(listReportSentenceIds(pain, complaintId, [])).toEqual(['pain_warning', complaintId]);
  });
});
