import { bundledContent } from '../../src/data/bundledContent';
import { createCatalog } from '../../src/data/catalog';
import { listClips } from './clips';

describe('listClips', () => {
  it('lists every audio file that the catalog refers to', () => {
    const catalog = createCatalog(bundledContent);
    const referencedFiles = JSON.stringify(catalog).match(/(?:en|es)\/\w+\.mp3/g) ?? [];

    const listedFiles = new Set(listClips(catalog).map((clip) => clip.file));

    expect(referencedFiles.filter((file) => !listedFiles.has(file))).toEqual([]);
  });

  it("applies the dictionary of the clip's language", () => {
    const announcements = [{ id: 'example', en: 'Take a strike.', es: 'Espera un strike.' }];

    const clips = listClips(createCatalog({ ...bundledContent, announcements }));

    expect(clips.filter((clip) => clip.file.endsWith('/example.mp3'))).toMatchObject([
      { file: 'en/example.mp3', segments: [{ text: 'Take a strike.' }] },
      { file: 'es/example.mp3', segments: [{ text: 'Espera un estráik.' }] },
    ]);
  });
});
