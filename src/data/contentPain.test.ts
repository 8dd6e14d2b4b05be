import { listClipFiles } from '../../scripts/audio/clipFiles';
import { findDuplicates } from '../../test/findDuplicates';
import { listBodyRegions, listPainSentences } from '../domain/painReport';
import { bundledContent } from './bundledContent';
import { createCatalog } from './catalog';

const WHOLE_SENTENCE = /^\p{Lu}.+\.$/u;

const { pain, getBodyRegion } = createCatalog(bundledContent);
const sentences = listPainSentences(pain);
const clipFiles = listClipFiles();

describe('pain sentences', () => {
  it.each(sentences)(
    '$id has text and a clip in both languages',
    ({ en, es, audioEn, audioEs }) => {
      expect(en).toMatch(WHOLE_SENTENCE);
      expect(es).toMatch(WHOLE_SENTENCE);
      expect(clipFiles).toContain(audioEn);
      expect(clipFiles).toContain(audioEs);
    },
  );

  it('have ids that start with pain_', () => {
    expect(sentences.filter(({ id }) => !id.startsWith('pain_'))).toEqual([]);
  });

  it.each(['id', 'en', 'es'] as const)('have no duplicate %s', (field) => {
    expect(findDuplicates(sentences.map((sentence) => sentence[field]))).toEqual([]);
  });
});

describe('body regions', () => {
  it.each([
    ['right', /derech[oa]/],
    ['left', /izquierd[oa]/],
  ])('on the %s name that side in both languages', (side, spanishSide) => {
    const invalidComplaints = listBodyRegions(pain)
      .filter((region) => region.id.startsWith(side))
      .flatMap((region) => region.complaints)
      .filter(({ en, es }) => !en.includes(side) || !spanishSide.test(es));

    expect(invalidComplaints).toEqual([]);
  });

  it.each(['right_elbow', 'left_elbow', 'right_shoulder', 'left_shoulder'])(
    '%s has several locations',
    (regionId) => {
      expect(getBodyRegion(regionId).complaints.length).toBeGreaterThan(1);
    },
  );
});
